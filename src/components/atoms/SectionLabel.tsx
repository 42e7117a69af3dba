import type { JSX } from 'react'
import { AppText } from './AppText'

export interface SectionLabelProps {
    children: string
}

export function SectionLabel({ children }: SectionLabelProps): JSX.Element {
    return (
        <AppText role="heading" variant="overline" tone="muted">
            {children}
        </AppText>
    )
}
