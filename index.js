// Hermes has no `crypto`; this provides it for UUIDs and must be the first import.
import 'react-native-get-random-values'
import { AppRegistry } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { App } from '@/App'
import { createPhoneServices } from '@/services/device/phone/phoneServices'
import { name as appName } from './app.json'

const services = createPhoneServices()

function PhoneApp() {
    return (
        <SafeAreaProvider>
            <App services={services} />
        </SafeAreaProvider>
    )
}

AppRegistry.registerComponent(appName, () => PhoneApp)
