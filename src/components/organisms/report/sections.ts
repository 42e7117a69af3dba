import type { ComponentType } from 'react'
import type { Rod } from '@/types'
import { ClearanceCard } from './cards/ClearanceCard'
import { createFigureCard } from './cards/createFigureCard'
import { FunnelCard } from './cards/FunnelCard'
import { HeadlineCard } from './cards/HeadlineCard'
import { PassMapCard } from './cards/PassMapCard'
import { PossessionCard } from './cards/PossessionCard'
import { RodFlowCard } from './cards/RodFlowCard'
import { RodMapCard } from './cards/RodMapCard'
import { ShotMapCard } from './cards/ShotMapCard'
import { TempoCard } from './cards/TempoCard'
import { ATTACK_FIGURES, GOAL_SOURCE_FIGURES } from './figures/attackFigures'
import { BACK_FIGURES } from './figures/defenseFigures'
import { FAILED_PASS_FIGURES, MIDFIELD_FIGURES } from './figures/midfieldFigures'
import {
    createRodBallsFigure,
    createRodTimeFigure,
    RODS_FROM_FRONT,
} from './figures/possessionFigures'
import { createTopicRemarkLister, listKeyRemarks, type RemarkLister } from './remarks'
import type { SectionCardProps } from './reportSubject'

export const SECTION_KEYS = [
    'overview',
    'attack',
    'midfield',
    'defense',
    'possession',
    'tempo',
] as const
export type SectionKey = (typeof SECTION_KEYS)[number]

export interface CardDefinition {
    Card: ComponentType<SectionCardProps>
    /** The card shows one subject, and is repeated for two. */
    isPerSubject?: boolean
}

export interface SectionDefinition {
    title: string
    /** The section is empty for a subject that never held this rod. */
    requiredRod?: Rod
    listRemarks?: RemarkLister
    cards: CardDefinition[]
}

export const SECTIONS: Record<SectionKey, SectionDefinition> = {
    overview: {
        title: 'Overview',
        listRemarks: listKeyRemarks,
        cards: [
            { Card: RodMapCard },
            { Card: HeadlineCard },
            {
                Card: createFigureCard(
                    'Where the goals came from',
                    GOAL_SOURCE_FIGURES,
                    'No goals.',
                ),
            },
        ],
    },
    attack: {
        title: 'Attack',
        requiredRod: 'attack',
        listRemarks: createTopicRemarkLister('attack'),
        cards: [
            { Card: createFigureCard('In front of goal', ATTACK_FIGURES) },
            { Card: ShotMapCard },
        ],
    },
    midfield: {
        title: 'Midfield',
        requiredRod: 'midfield',
        listRemarks: createTopicRemarkLister('midfield'),
        cards: [
            { Card: createFigureCard('Passes to the attack', MIDFIELD_FIGURES) },
            { Card: PassMapCard },
            {
                Card: createFigureCard(
                    'Where failed passes went',
                    FAILED_PASS_FIGURES,
                    'No pass failed.',
                ),
            },
            { Card: FunnelCard },
        ],
    },
    defense: {
        title: 'Defense',
        requiredRod: 'defense',
        listRemarks: createTopicRemarkLister('defense'),
        cards: [
            { Card: ClearanceCard, isPerSubject: true },
            { Card: createFigureCard('At the back', BACK_FIGURES) },
        ],
    },
    possession: {
        title: 'Possession',
        cards: [
            { Card: PossessionCard },
            { Card: createFigureCard('Balls by rod', RODS_FROM_FRONT.map(createRodBallsFigure)) },
            { Card: RodFlowCard },
            { Card: createFigureCard('Time by rod', RODS_FROM_FRONT.map(createRodTimeFigure)) },
        ],
    },
    tempo: {
        title: 'Tempo',
        cards: [{ Card: TempoCard, isPerSubject: true }],
    },
}
