import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import type { GameSet, SetStatus } from '@/types'

/** The screen that continues a set in each status. */
export const SET_ROUTES = {
    calibrating: 'Calibration',
    analyzing: 'Analysis',
    failed: 'Analysis',
    review: 'GoalReview',
    done: 'SetReport',
} as const satisfies Record<SetStatus, string>

export function useOpenSet(): (set: Pick<GameSet, 'id' | 'status'>) => void {
    const navigation = useNavigation()
    return useCallback(
        ({ id, status }) => navigation.navigate(SET_ROUTES[status], { setId: id }),
        [navigation],
    )
}
