import type { Finding, FindingKind, Rate } from '@/statistics'
import { formatCountOfTotal } from '@/utils/formatNumber'

export interface Statement {
    title: string
    message: string
}

/** "Mara · Jonas (Red)". */
export function describeTeam({ name, label }: { name: string; label: string }): string {
    return name === label ? name : `${name} (${label})`
}

/** "3 of 9". */
export function formatRate({ count, total }: Rate): string {
    return formatCountOfTotal(count, total)
}

/** "1.2 s", and "0.13 s" under a second. It rounds down there, so that 249 ms is not "0.25 s". */
export function formatSeconds(durationMs: number | null | undefined): string {
    if (durationMs === null || durationMs === undefined) {
        return '–'
    }
    return durationMs < 1000
        ? `${(Math.floor(durationMs / 10) / 100).toFixed(2)} s`
        : `${(durationMs / 1000).toFixed(1)} s`
}

type DescribeFinding = (name: string, rate: string, comparedRate: string) => [string, string]

function describeShooter(part: string): DescribeFinding {
    return (name, rate) => [`${name} kept going for the ${part}`, `${rate} shots went there.`]
}

/** The past tense reads correctly for a color, a player and a pair. */
const FINDING_TEXTS: Record<FindingKind, DescribeFinding> = {
    betterConversion: (name, rate, other) => [
        `${name} made more of the attack`,
        `${rate} balls on the attack rod went in, against ${other}.`,
    ],
    highConversion: (name, rate) => [
        `${name} finished well`,
        `${rate} balls on the attack rod went in.`,
    ],
    lowConversion: (name, rate) => [
        `${name} left chances unused`,
        `${rate} balls on the attack rod went in.`,
    ],
    lostWithoutShot: (name, rate) => [
        `${name} lost balls before the shot`,
        `${rate} attacks ended without one. Settle the ball first.`,
    ],
    nearShooter: describeShooter('near corner'),
    middleShooter: describeShooter('middle'),
    farShooter: describeShooter('far corner'),
    betterPassing: (name, rate, other) => [
        `${name} won the midfield`,
        `${rate} passes arrived, against ${other}.`,
    ],
    highPassSuccess: (name, rate) => [`${name} passed well`, `${rate} passes reached the attack.`],
    lowPassSuccess: (name, rate) => [
        `${name} struggled to get through`,
        `${rate} passes reached the attack. Try another route or timing.`,
    ],
    betterWallPass: (name, rate, other) => [
        `The wall pass worked for ${name}`,
        `${rate} arrived along the wall, and ${other} through the lane.`,
    ],
    betterLanePass: (name, rate, other) => [
        `The lane pass worked for ${name}`,
        `${rate} arrived through the lane, and ${other} along the wall.`,
    ],
    directGoals: (name, rate) => [`${name} scored from midfield`, `${rate} direct shots went in.`],
    clearancesKept: (name, rate) => [
        `${name} cleared the ball safely`,
        `${rate} clearances stayed with the team.`,
    ],
    clearancesLost: (name, rate) => [
        `${name} gave clearances away`,
        `${rate} stayed with the team. Look for the pass to midfield.`,
    ],
    shotsStopped: (name, rate) => [`${name} held firm at the back`, `${rate} shots were kept out.`],
}

export function describeFinding(finding: Finding, subjectLabel: string): Statement {
    const { kind, rate, comparedRate } = finding
    const other = comparedRate ? formatRate(comparedRate) : ''
    const [title, message] = FINDING_TEXTS[kind](subjectLabel, formatRate(rate), other)
    return { title, message }
}
