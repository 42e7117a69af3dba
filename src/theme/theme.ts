import { createContext, useContext } from 'react'
import {
    DARK_PALETTE,
    DARK_TEAM_PALETTE,
    LIGHT_PALETTE,
    LIGHT_TEAM_PALETTE,
    type Palette,
    type TeamPalette,
} from './palette'

export interface Theme {
    isDark: boolean
    colors: Palette
    /** Text on one of these takes `colors.onAccent`. */
    teamColors: TeamPalette
}

export const DARK_THEME: Theme = {
    isDark: true,
    colors: DARK_PALETTE,
    teamColors: DARK_TEAM_PALETTE,
}

export const LIGHT_THEME: Theme = {
    isDark: false,
    colors: LIGHT_PALETTE,
    teamColors: LIGHT_TEAM_PALETTE,
}

/** Controls drawn over video provide `DARK_THEME` to their subtree in both themes. */
export const ThemeContext = createContext<Theme>(DARK_THEME)

export function useTheme(): Theme {
    return useContext(ThemeContext)
}
