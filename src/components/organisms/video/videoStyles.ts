import { StyleSheet } from 'react-native'
import { applyOpacity, RADIUS } from '@/theme'

export const VIDEO_BACKGROUND = '#000000'
/** Dark enough for white text on the brightest video. */
export const VIDEO_SCRIM = applyOpacity(VIDEO_BACKGROUND, 0.72)

export const videoStyles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden', backgroundColor: VIDEO_BACKGROUND },
    /** Drawn over the video, without taking its touches. */
    drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    /** Holds controls over the video. */
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    pill: { borderRadius: RADIUS.pill, backgroundColor: VIDEO_SCRIM },
})
