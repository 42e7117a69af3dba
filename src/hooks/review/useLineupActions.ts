import without from 'lodash/without'
import { useAction } from '@/hooks/useAction'
import { useUpdateSetMutation } from '@/store'
import type { GameSet, SetSetup, Side } from '@/types'
import { listSwitchTimes, setLegStart, setSwitchTimes } from '@/utils/setupEditing'
import type { ReviewSelection } from './useReviewSelection'

export interface LineupActions {
    /** Both act at the video's current time. */
    addSwitch: (side: Side) => void
    moveLegStart: (legIndex: number) => void
    removeSwitch: (side: Side, startMs: number) => void
    resetLegStart: (legIndex: number) => void
}

/** Position switches in doubles, and the changes of legs in a relay. */
export function useLineupActions(
    set: GameSet,
    { playback, inputLock }: ReviewSelection,
): LineupActions {
    const [updateSet] = useUpdateSetMutation()
    const { run: saveTeams } = useAction(async ({ teams }: SetSetup) => {
        await updateSet({ setId: set.id, teams }).unwrap()
        inputLock.lock()
    })
    const getTimeMs = (): number => Math.round(playback.clock.getTimeMs())
    const listTimesMs = (side: Side): number[] => listSwitchTimes(set.teams[side])

    return {
        addSwitch: side =>
            saveTeams(setSwitchTimes(set, side, [...listTimesMs(side), getTimeMs()])),
        removeSwitch: (side, startMs) =>
            saveTeams(setSwitchTimes(set, side, without(listTimesMs(side), startMs))),
        moveLegStart: legIndex => saveTeams(setLegStart(set, legIndex, getTimeMs())),
        resetLegStart: legIndex => saveTeams(setLegStart(set, legIndex, null)),
    }
}
