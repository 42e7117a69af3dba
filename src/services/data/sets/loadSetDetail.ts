import type { AppContext } from '@/services/data/appContext'
import { loadSetVideo, type SetVideo } from '@/services/data/recordings/loadSetVideo'
import { requireRecord } from '@/services/data/requireRecord'
import type { SetRecord } from '@/types'
import type { MatchPosition } from './listSets'
import { requireSet } from './requireSet'

export interface SetDetail extends SetRecord, MatchPosition {
    /** Null once the set is done. */
    video: SetVideo | null
}

async function loadMatchPosition(
    { repositories: { competitions, sets } }: AppContext,
    { id, competitionId }: SetRecord['set'],
): Promise<MatchPosition> {
    if (competitionId === null) return { matchName: null, setNumber: null }
    const { name } = await requireRecord(competitions, competitionId)
    const setIds = await sets.listIds({ matchId: competitionId })
    return { matchName: name, setNumber: setIds.indexOf(id) + 1 }
}

export function loadSetDetail(context: AppContext, setId: string): Promise<SetDetail> {
    // Exclusive, so that no write falls between the reads.
    return context.runExclusive(async () => {
        const set = await requireSet(context, setId)
        return {
            set,
            ...(await context.repositories.events.load(setId)),
            ...(await loadMatchPosition(context, set)),
            video: await loadSetVideo(context, set),
        }
    })
}
