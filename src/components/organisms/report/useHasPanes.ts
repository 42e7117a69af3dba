import { useLayout } from '@/hooks/useLayout'

/** Two panes of a report need about the width of two small phones. */
const MIN_LANDSCAPE_WIDTH = 640

/** Whether a report has two panes: on an unfolded phone, and on a folded one in landscape. */
export function useHasPanes(): boolean {
    const { isUnfolded, isLandscape, width } = useLayout()
    return isUnfolded || (isLandscape && width >= MIN_LANDSCAPE_WIDTH)
}
