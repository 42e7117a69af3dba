import type { JSX, ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import { Button } from '@/components/atoms/Button'
import { Touchable } from '@/components/atoms/Touchable'
import { Dialog } from '@/components/molecules/Dialog'
import { useToggle } from '@/hooks/useToggle'
import type { FigureLabel } from './figure'

export interface ExplainableProps {
    figure: FigureLabel
    /** The figure's values as the screen reader says them. */
    spokenValue: string
    style?: ViewProps['style']
    children: ReactNode
}

/** A figure that opens its explanation when it is tapped. */
export function Explainable({
    figure,
    spokenValue,
    style,
    children,
}: ExplainableProps): JSX.Element {
    const explanation = useToggle()
    return (
        <>
            <Touchable
                aria-label={`${figure.label}: ${spokenValue}`}
                accessibilityHint="Explains this number"
                onPress={explanation.open}
                style={style}
            >
                {children}
            </Touchable>
            {explanation.isOpen && (
                <Dialog
                    title={figure.label}
                    message={figure.explanation}
                    onDismiss={explanation.close}
                    actions={<Button label="Got it" variant="text" onPress={explanation.close} />}
                />
            )}
        </>
    )
}
