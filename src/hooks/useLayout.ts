import { useWindowDimensions } from 'react-native'

const UNFOLDED_MIN_SIDE = 600
/** Two panes need about the width of two small phones. */
const PANES_MIN_WIDTH = 640
const NARROW_MAX_WIDTH = 350

export interface Layout {
    width: number
    height: number
    /** The window's shorter side is 600 dp or more; the hinge is at half its width. */
    isUnfolded: boolean
    isLandscape: boolean
    /** In landscape or unfolded. */
    isWide: boolean
    /** A folded phone in landscape. */
    isShort: boolean
    /** Content has two panes: on an unfolded phone, and on a folded one in landscape. */
    hasPanes: boolean
    /** A small phone or large system text leaves too little width for two columns of text. */
    isNarrow: boolean
}

export function useLayout(): Layout {
    const { width, height, fontScale } = useWindowDimensions()
    const isUnfolded = Math.min(width, height) >= UNFOLDED_MIN_SIDE
    const isLandscape = width > height
    return {
        width,
        height,
        isUnfolded,
        isLandscape,
        isWide: isLandscape || isUnfolded,
        isShort: isLandscape && !isUnfolded,
        hasPanes: isUnfolded || width >= PANES_MIN_WIDTH,
        isNarrow: width / fontScale < NARROW_MAX_WIDTH,
    }
}
