import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'
import { applyOpacity, DARK_PALETTE } from './palette'
import type { Theme } from './theme'
import { FONTS } from './typography'

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
    const base = isDark ? MD3DarkTheme : MD3LightTheme
    return {
        ...base,
        fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } }),
        colors: {
            ...base.colors,
            primary: colors.accent,
            onPrimary: colors.onAccent,
            primaryContainer: applyOpacity(colors.accent, 0.2),
            onPrimaryContainer: colors.text,
            background: colors.background,
            onBackground: colors.text,
            surface: colors.surface,
            onSurface: colors.text,
            surfaceVariant: colors.raised,
            onSurfaceVariant: colors.muted,
            // The snackbar is dark in both themes.
            inverseSurface: DARK_PALETTE.outline,
            inverseOnSurface: DARK_PALETTE.text,
            inversePrimary: DARK_PALETTE.accent,
            outline: colors.neutral,
            outlineVariant: colors.outline,
            error: colors.error,
            backdrop: colors.backdrop,
            elevation: {
                level0: 'transparent',
                level1: colors.surface,
                level2: colors.surface,
                level3: colors.surface,
                level4: colors.raised,
                level5: colors.raised,
            },
        },
    }
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
    return {
        ...DefaultTheme,
        dark: isDark,
        colors: {
            primary: colors.accent,
            background: colors.background,
            card: colors.surface,
            text: colors.text,
            border: colors.outline,
            notification: colors.accent,
        },
    }
}
