import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { SCREEN_SIZES } from '../screenSizes'
import { useDeviceSettings } from '../useDeviceSettings'
import type { Display } from './DisplayControls'

// The space that the bezel, the margins and the control panel take from the window.
const RESERVED_WIDTH_PX = 520
const RESERVED_HEIGHT_PX = 56
const MIN_SCALE = 0.4

interface PhoneFrameProps {
    display: Display
    isRunning: boolean
}

export function PhoneFrame({ display, isRunning }: PhoneFrameProps): ReactElement {
    const page = useWindowDimensions()
    const { isForeground } = useDeviceSettings()
    const size = SCREEN_SIZES[display.size]
    const { width, height } = display.isRotated ? { width: size.height, height: size.width } : size
    const fittingScale = Math.min(
        (page.width - RESERVED_WIDTH_PX) / width,
        (page.height - RESERVED_HEIGHT_PX) / height,
    )
    const scale = Math.max(MIN_SCALE, Math.min(1, fittingScale))
    const frameStyle = { width: width * scale, height: height * scale }
    const screenStyle = { width, height, scale, colorScheme: display.colorScheme }

    return (
        <div className="phone" style={frameStyle}>
            {isRunning && <iframe title="Fivebar" src="/app.html" style={screenStyle} />}
            {!isForeground && <p className="background-notice">Fivebar is in the background</p>}
        </div>
    )
}
