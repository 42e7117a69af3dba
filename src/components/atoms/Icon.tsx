import {
    MaterialDesignIcons,
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import type { JSX } from 'react'
import { type Palette, useTheme } from '@/theme'

export type IconName = MaterialDesignIconsIconName

export interface IconProps {
    name: IconName
    size?: number
    tone?: keyof Palette
    /** Overrides `tone`. */
    color?: string
}

/** Decorative: the control or text beside it carries the screen-reader label. */
export function Icon({ name, size = 24, tone = 'muted', color }: IconProps): JSX.Element {
    const { colors } = useTheme()
    return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />
}
