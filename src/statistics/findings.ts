import { type Counts, GOAL_PARTS, type GoalPart } from './counts/types'
import { findHabit } from './habits'
import { getLeadStrength, isSmallSample } from './significance'
import { getConversion, summarizeAttack } from './summaries/attack'
import { summarizeDefense } from './summaries/defense'
import { getPassSuccess, summarizeMidfield } from './summaries/midfield'
import type { Rate } from './summaries/rates'

/** Each of two compared rates needs this many attempts. */
const MIN_COMPARED_SAMPLE_COUNT = 5
/** A smaller difference is not worth a change of play, however large the sample. */
const MIN_RATIO_GAP = 0.15
/** In standard errors. Chance exceeds it in a given direction about one time in ten. */
const MIN_STRENGTH = 1.28

/** Round figures for club play, from which a rate has to stand out. */
const REFERENCE_RATIOS = {
    conversion: 0.3,
    lostWithoutShot: 0.15,
    goalPart: 1 / 3,
    passSuccess: 0.5,
    directGoals: 0.15,
    clearancesKept: 0.5,
    shotsStopped: 0.6,
}

const FINDING_TOPICS = {
    betterConversion: 'attack',
    highConversion: 'attack',
    lowConversion: 'attack',
    lostWithoutShot: 'attack',
    nearShooter: 'attack',
    middleShooter: 'attack',
    farShooter: 'attack',
    betterPassing: 'midfield',
    highPassSuccess: 'midfield',
    lowPassSuccess: 'midfield',
    betterWallPass: 'midfield',
    betterLanePass: 'midfield',
    directGoals: 'midfield',
    clearancesKept: 'defense',
    clearancesLost: 'defense',
    shotsStopped: 'defense',
} as const

export type FindingKind = keyof typeof FINDING_TOPICS
export type FindingTopic = (typeof FINDING_TOPICS)[FindingKind]

export interface Finding {
    kind: FindingKind
    topic: FindingTopic
    subjectIndex: number
    rate: Rate
    /** The rate that `rate` exceeds, for a finding that compares two. */
    comparedRate: Rate | null
    /** The size of the difference in standard errors. */
    strength: number
}

type Evidence = Pick<Finding, 'rate' | 'comparedRate' | 'strength'>

function testAbove(rate: Rate, referenceRatio: number): Evidence | null {
    const gap = rate.count / rate.total - referenceRatio
    if (isSmallSample(rate) || gap < MIN_RATIO_GAP) {
        return null
    }
    const standardError = Math.sqrt((referenceRatio * (1 - referenceRatio)) / rate.total)
    return { rate, comparedRate: null, strength: gap / standardError }
}

function testBelow(rate: Rate, referenceRatio: number): Evidence | null {
    const complement = { count: rate.total - rate.count, total: rate.total }
    const evidence = testAbove(complement, 1 - referenceRatio)
    return evidence && { ...evidence, rate }
}

function testAhead(rate: Rate, comparedRate: Rate): Evidence | null {
    const gap = rate.count / rate.total - comparedRate.count / comparedRate.total
    if (
        Math.min(rate.total, comparedRate.total) < MIN_COMPARED_SAMPLE_COUNT ||
        gap < MIN_RATIO_GAP
    ) {
        return null
    }
    return { rate, comparedRate, strength: getLeadStrength(rate, comparedRate) }
}

function isSupported(evidence: Evidence | null): evidence is Evidence {
    return evidence !== null && evidence.strength >= MIN_STRENGTH
}

/** Tests `getRate` against the opponent, and against the reference when neither team is ahead. */
function testLevel(
    counts: Counts,
    opposingCounts: Counts,
    getRate: (counts: Counts) => Rate,
    referenceRatio: number,
): Record<'ahead' | 'high' | 'low', Evidence | null> {
    const rate = getRate(counts)
    const ahead = testAhead(rate, getRate(opposingCounts))
    if (isSupported(ahead) || isSupported(testAhead(getRate(opposingCounts), rate))) {
        return { ahead, high: null, low: null }
    }
    return { ahead, high: testAbove(rate, referenceRatio), low: testBelow(rate, referenceRatio) }
}

function testFavoriteGoalPart(goalParts: Record<GoalPart, Rate>): [FindingKind, Evidence | null][] {
    const { favorite, total } = findHabit(GOAL_PARTS, goalParts)
    if (favorite === null) {
        return []
    }
    const share = { count: goalParts[favorite].total, total }
    return [[`${favorite}Shooter`, testAbove(share, REFERENCE_RATIOS.goalPart)]]
}

function collectEvidence(counts: Counts, opposingCounts: Counts): [FindingKind, Evidence | null][] {
    const attack = summarizeAttack(counts)
    const { routes, directGoals } = summarizeMidfield(counts)
    const { clearancesKept, shotsStopped } = summarizeDefense(counts)
    const conversion = testLevel(counts, opposingCounts, getConversion, REFERENCE_RATIOS.conversion)
    const passing = testLevel(counts, opposingCounts, getPassSuccess, REFERENCE_RATIOS.passSuccess)
    return [
        ['betterConversion', conversion.ahead],
        ['highConversion', conversion.high],
        ['lowConversion', conversion.low],
        ['lostWithoutShot', testAbove(attack.lostWithoutShot, REFERENCE_RATIOS.lostWithoutShot)],
        ...testFavoriteGoalPart(attack.goalParts),
        ['betterPassing', passing.ahead],
        ['highPassSuccess', passing.high],
        ['lowPassSuccess', passing.low],
        ['betterWallPass', testAhead(routes.wall, routes.lane)],
        ['betterLanePass', testAhead(routes.lane, routes.wall)],
        ['directGoals', testAbove(directGoals, REFERENCE_RATIOS.directGoals)],
        ['clearancesKept', testAbove(clearancesKept, REFERENCE_RATIOS.clearancesKept)],
        ['clearancesLost', testBelow(clearancesKept, REFERENCE_RATIOS.clearancesKept)],
        ['shotsStopped', testAbove(shotsStopped, REFERENCE_RATIOS.shotsStopped)],
    ]
}

/** The findings about one subject or two opposing ones that the sample supports, strongest first. */
export function listFindings(subjects: readonly Counts[]): Finding[] {
    return subjects
        .flatMap((counts, subjectIndex) =>
            collectEvidence(counts, subjects[1 - subjectIndex] ?? {}).flatMap(([kind, evidence]) =>
                isSupported(evidence)
                    ? { ...evidence, kind, topic: FINDING_TOPICS[kind], subjectIndex }
                    : [],
            ),
        )
        .sort((left, right) => right.strength - left.strength)
}

/** Takes the strongest of `findings` for each topic before a second one of any topic. */
export function selectKeyFindings(findings: readonly Finding[], maxCount: number): Finding[] {
    const leading = findings.filter(
        finding => findings.find(({ topic }) => topic === finding.topic) === finding,
    )
    const remaining = findings.filter(finding => !leading.includes(finding))
    return [...leading, ...remaining].slice(0, maxCount)
}
