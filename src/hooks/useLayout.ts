import { useWindowDimensions } from 'react-native'

const UNFOLDED_MIN_SIDE = 600
const NARROW_MAX_WIDTH = 350

export interface Layout {
    width: number
    height: number
    /** The window's shorter side is 600 dp or more; the hinge is at half its width. */
    isUnfolded: boolean
    isLandscape: boolean
    /** A small phone or large system text leaves too little width for two columns of text. */
    isNarrow: boolean
}

export function useLayout(): Layout {
    const { width, height, fontScale } = useWindowDimensions()
    return {
        width,
        height,
        isUnfolded: Math.min(width, height) >= UNFOLDED_MIN_SIDE,
        isLandscape: width > height,
        isNarrow: width / fontScale < NARROW_MAX_WIDTH,
    }
}
