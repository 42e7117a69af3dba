import dayjs from 'dayjs'
import type { Competition, Player, SetSetup } from '@/types'
import { changeFormat, EMPTY_SETUP, mapPlayerIds, NO_PLAYER } from './setupEditing'

export interface InitialSetupSources {
    lastSetup: SetSetup | null
    /** What the screen that opened the form has decided already. */
    preset: Partial<SetSetup>
    players: Player[]
    competitions: Competition[]
    nowMs: number
}

/** The last choices without deleted players, and with the last match only on its own day. */
export function createInitialSetup(sources: InitialSetupSources): SetSetup {
    const { lastSetup, preset, players, competitions, nowMs } = sources
    const remembered = lastSetup ?? EMPTY_SETUP
    const lastMatch = competitions.find(({ id }) => id === remembered.competitionId)
    const isLastMatchToday = lastMatch !== undefined && dayjs(lastMatch.date).isSame(nowMs, 'day')
    const setup = {
        ...changeFormat(remembered, preset.format ?? remembered.format),
        competitionId: isLastMatchToday ? lastMatch.id : null,
        ...preset,
    }
    const playerIds = new Set(players.map(player => player.id))
    return mapPlayerIds(setup, id => (playerIds.has(id) ? id : NO_PLAYER))
}
