import { useEffect, useMemo, useState } from 'react'
import { alignGoals, swapGoals, turnCorners } from '@/analysis'
import { useGetCalibrationSuggestionQuery } from '@/store'
import type { Corners, GameSet, Point } from '@/types'

/** The table is searched for again once the scrubber has rested this long. */
const SUGGESTION_DELAY_MS = 500
const DEFAULT_CORNERS: Corners = [
    { x: 0.2, y: 0.2 },
    { x: 0.8, y: 0.2 },
    { x: 0.8, y: 0.8 },
    { x: 0.2, y: 0.8 },
]

export type CornerSource = 'searching' | 'suggested' | 'lastCalibration' | 'edited'

export interface CornerDraft {
    corners: Corners
    source: CornerSource
    viewSignature: number[] | undefined
    hasChanges: boolean
    moveCorner: (index: number, point: Point) => void
    swapGoals: () => void
    turnOutline: () => void
    suggestCorners: () => void
}

interface DraftState {
    /** `edited` uses `corners`. The other modes take only the goal mapping from them. */
    mode: 'edited' | 'lastOrSuggested' | 'suggested'
    corners: Corners | null
}

/** The outline being edited. It follows the suggestion for `frameMs` until the user moves it. */
export function useCornerDraft(set: GameSet, frameMs: number): CornerDraft {
    const [initialState] = useState<DraftState>({
        mode: set.corners ? 'edited' : 'lastOrSuggested',
        corners: set.corners,
    })
    const [state, setState] = useState(initialState)
    const [suggestionMs, setSuggestionMs] = useState(frameMs)
    const { data, isFetching } = useGetCalibrationSuggestionQuery({
        setId: set.id,
        tMs: suggestionMs,
    })

    const isEdited = state.mode === 'edited'
    useEffect(() => {
        if (isEdited) return
        const timeoutId = setTimeout(() => setSuggestionMs(frameMs), SUGGESTION_DELAY_MS)
        return () => clearTimeout(timeoutId)
    }, [frameMs, isEdited])

    const lastCorners = state.mode === 'lastOrSuggested' ? data?.lastCorners : null
    const proposal = isEdited ? null : (lastCorners ?? data?.corners)
    const corners = useMemo(
        () =>
            proposal && state.corners
                ? alignGoals(proposal, state.corners)
                : (proposal ?? state.corners ?? DEFAULT_CORNERS),
        [proposal, state.corners],
    )

    function getSource(): CornerSource {
        if (isEdited) return 'edited'
        if (isFetching) return 'searching'
        return lastCorners ? 'lastCalibration' : 'suggested'
    }

    return {
        corners,
        source: getSource(),
        viewSignature: data?.viewSignature,
        hasChanges: state !== initialState,
        moveCorner(index, point) {
            const movedCorners: Corners = [...corners]
            movedCorners[index] = point
            setState({ mode: 'edited', corners: movedCorners })
        },
        swapGoals: () => setState({ ...state, corners: swapGoals(corners) }),
        turnOutline: () => setState({ mode: 'edited', corners: turnCorners(corners) }),
        suggestCorners() {
            setSuggestionMs(frameMs)
            setState({ mode: 'suggested', corners })
        },
    }
}
