import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { Touchable } from '@/components/atoms/Touchable'
import { CameraMountDrawing } from '@/components/drawings/CameraMountDrawing'
import { createStyleHook, RADIUS, SPACING } from '@/theme'
import { CAMERA_POSITIONS } from '@/types'
import { CAMERA_POSITION_LABELS } from '@/utils/labels'
import type { SetupFieldProps } from './setupFieldProps'

export function CameraPositionField({ setup, onChange }: SetupFieldProps): JSX.Element {
    const styles = useStyles()
    return (
        <View style={styles.field}>
            <SectionLabel>Camera</SectionLabel>
            <View role="radiogroup" aria-label="Camera position" style={styles.options}>
                {CAMERA_POSITIONS.map(cameraPosition => {
                    const isSelected = cameraPosition === setup.cameraPosition
                    return (
                        <Touchable
                            key={cameraPosition}
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => onChange({ ...setup, cameraPosition })}
                            style={[styles.option, isSelected && styles.selected]}
                        >
                            <CameraMountDrawing
                                cameraPosition={cameraPosition}
                                isHighlighted={isSelected}
                            />
                            <AppText variant="bodyStrong" align="center">
                                {CAMERA_POSITION_LABELS[cameraPosition]}
                            </AppText>
                        </Touchable>
                    )
                })}
            </View>
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        field: { gap: SPACING.sm },
        options: { flexDirection: 'row', gap: SPACING.md },
        option: {
            flex: 1,
            gap: SPACING.xs,
            padding: SPACING.md,
            borderWidth: 1,
            borderColor: colors.outline,
            borderRadius: RADIUS.card,
            backgroundColor: colors.surface,
        },
        selected: { borderColor: colors.accent },
    }),
)
