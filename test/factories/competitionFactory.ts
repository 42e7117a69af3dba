import { Factory } from 'fishery'
import type { Competition } from '@/types'

export const competitionFactory = Factory.define<Competition>(({ sequence }) => ({
    id: `competition-${sequence}`,
    kind: 'match',
    name: `Match ${sequence}`,
    parentId: null,
    date: Date.UTC(2026, 0, 1) + sequence,
    format: '1v1',
}))
