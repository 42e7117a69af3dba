import { AppError } from '@/services/appError'
import type { AppContext } from '@/services/data/appContext'
import { requireRecord } from '@/services/data/requireRecord'
import type { CompetitionKind } from '@/types'

/** Throws unless `competitionId` is null or identifies a competition of `expectedKind`. */
export async function assertCompetitionKind(
    { repositories }: AppContext,
    competitionId: string | null,
    expectedKind: CompetitionKind,
): Promise<void> {
    if (competitionId === null) return
    const { kind } = await requireRecord(repositories.competitions, competitionId)
    if (kind !== expectedKind) {
        throw new AppError('invalidInput', `id=${competitionId} is a ${kind}, not ${expectedKind}`)
    }
}
