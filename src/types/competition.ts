import type { SetFormat } from './gameSet'

export const COMPETITION_KINDS = ['match', 'tournament'] as const
export type CompetitionKind = (typeof COMPETITION_KINDS)[number]

export const MAX_COMPETITION_NAME_LENGTH = 60

export interface Competition {
    id: string
    kind: CompetitionKind
    name: string
    /** The tournament that holds this match. */
    parentId: string | null
    /** Epoch milliseconds. */
    date: number
    format: SetFormat
}

/** A competition in its form. It has no id until it is first saved. */
export type CompetitionDraft = Omit<Competition, 'id'> & { id?: string }
