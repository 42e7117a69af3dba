import sortBy from 'lodash/sortBy'
import sortedUniqBy from 'lodash/sortedUniqBy'
import type { SetRecord } from '@/types'
import { formatScore } from './formatNumber'
import { formatVideoTime } from './formatTime'

/** A time at which players can have changed. */
export interface LineupMoment {
    tMs: number
    label: string
}

/** Returns the moment after each confirmed goal and the start of each break, in time order. */
export function listLineupMoments({ set, goals }: Omit<SetRecord, 'possessions'>): LineupMoment[] {
    const score = { A: 0, B: 0 }
    const confirmedGoals = goals.filter(goal => goal.state === 'confirmed')
    const afterGoals = sortBy(confirmedGoals, 'tMs').map(goal => {
        score[goal.team] += 1
        // The goal itself belongs to the lineup that ends with it.
        return { tMs: goal.tMs + 1, label: `After ${formatScore(score.A, score.B)}` }
    })
    const inBreaks = set.breaks.map(({ startMs }) => ({ tMs: startMs, label: 'In a break' }))
    return sortedUniqBy(sortBy([...afterGoals, ...inBreaks], 'tMs'), 'tMs')
}

/** A time set during goal review need not be one of the moments. */
export function describeMoment(moments: LineupMoment[], tMs: number): string {
    const moment = moments.find(entry => entry.tMs === tMs)
    return moment ? `${moment.label} · ${formatVideoTime(tMs)}` : `At ${formatVideoTime(tMs)}`
}
