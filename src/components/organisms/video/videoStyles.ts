import { StyleSheet } from 'react-native'
import { applyOpacity, DARK_PALETTE, RADIUS } from '@/theme'

export const VIDEO_BACKGROUND = '#000000'
/** Dark enough for white text on the brightest video, and still visible on the black around it. */
export const VIDEO_SCRIM = applyOpacity(DARK_PALETTE.surface, 0.88)

export const videoStyles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden', backgroundColor: VIDEO_BACKGROUND },
    /** Drawn over the video, without taking its touches. */
    drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    /** Holds controls over the video. */
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    pill: { borderRadius: RADIUS.pill, backgroundColor: VIDEO_SCRIM },
})
