import '../fonts.css'
import './app.css'
import { createRoot } from 'react-dom/client'
import { App } from '@/App'
import { updateDeviceSettings } from '../deviceSettings'
import { createPreviewServices } from '../standIns/createPreviewServices'
import { SimulatedSafeArea } from './SimulatedSafeArea'

// A phone has its fonts before the first layout.
await Promise.all([...document.fonts].map(font => font.load()))
updateDeviceSettings({ isForeground: true })
const services = await createPreviewServices()

createRoot(document.getElementById('root')!).render(
    <SimulatedSafeArea>
        <App services={services} />
    </SimulatedSafeArea>,
)
