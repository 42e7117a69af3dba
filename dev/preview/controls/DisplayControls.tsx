import type { ReactElement } from 'react'
import type { ScreenSizeName } from '../screenSizes'
import { Choice } from './Choice'

export interface Display {
    size: ScreenSizeName
    isRotated: boolean
    colorScheme: 'light' | 'dark'
}

interface DisplayControlsProps {
    display: Display
    onChange: (display: Display) => void
}

export function DisplayControls({ display, onChange }: DisplayControlsProps): ReactElement {
    return (
        <section>
            <h2>Display</h2>
            <Choice<ScreenSizeName>
                label="Phone"
                options={{ Small: 'small', Folded: 'phone', Unfolded: 'unfolded' }}
                value={display.size}
                onChange={size => onChange({ ...display, size })}
            />
            <Choice
                label="Rotation"
                options={{ Upright: false, Rotated: true }}
                value={display.isRotated}
                onChange={isRotated => onChange({ ...display, isRotated })}
            />
            <Choice<Display['colorScheme']>
                label="System theme"
                options={{ Dark: 'dark', Light: 'light' }}
                value={display.colorScheme}
                onChange={colorScheme => onChange({ ...display, colorScheme })}
            />
        </section>
    )
}
