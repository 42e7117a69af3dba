import type { TeamColor } from '@/types'

export interface Palette {
    background: string
    surface: string
    raised: string
    outline: string
    text: string
    muted: string
    accent: string
    onAccent: string
    link: string
    success: string
    warning: string
    error: string
    /** Bars and marks that belong to neither team. */
    neutral: string
    playfield: string
    playfieldLine: string
    ball: string
    backdrop: string
}

export type TeamPalette = Record<TeamColor, string>

export const DARK_PALETTE: Palette = {
    background: '#1a1a1a',
    surface: '#262626',
    raised: '#303030',
    outline: '#404040',
    text: '#ffffff',
    muted: '#b9b3a5',
    accent: '#ffd600',
    onAccent: '#1a1a1a',
    link: '#7ac6ff',
    success: '#5fdc72',
    warning: '#ffb74d',
    error: '#ffb4ab',
    neutral: '#807b70',
    playfield: '#1d3a2a',
    playfieldLine: '#41594b',
    ball: '#ffffff',
    backdrop: '#000000a8',
}

export const LIGHT_PALETTE: Palette = {
    background: '#f4f5f7',
    surface: '#ffffff',
    raised: '#e9ecf0',
    outline: '#d5d9df',
    text: '#16181b',
    muted: '#5b6068',
    accent: '#005d8f',
    onAccent: '#ffffff',
    link: '#665600',
    success: '#22753a',
    warning: '#9a5200',
    error: '#ba1a1a',
    neutral: '#8b9098',
    playfield: '#dcebe0',
    playfieldLine: '#b4c7ba',
    ball: '#16181b',
    backdrop: '#16181b80',
}

/** Each has a contrast of 4.5 or more on its theme's surface, so black and white are tinted. */
export const DARK_TEAM_PALETTE: TeamPalette = {
    red: '#ff6b5e',
    blue: '#5aa9ff',
    yellow: '#f5dd5d',
    green: '#4fd1a0',
    black: '#8791ab',
    white: '#f4f4f4',
    gray: '#b8b8b8',
    orange: '#ffa040',
}

export const LIGHT_TEAM_PALETTE: TeamPalette = {
    red: '#cf3426',
    blue: '#1769d1',
    yellow: '#857000',
    green: '#0f7a55',
    black: '#16181b',
    white: '#7d7160',
    gray: '#566170',
    orange: '#b35400',
}

/** Returns the `#rrggbb` value `color` with an alpha of `opacity`, from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
    const alpha = Math.round(opacity * 255)
    return color + alpha.toString(16).padStart(2, '0')
}
