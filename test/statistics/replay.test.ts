import { createReplayKeyframes, type ReplayKeyframe } from '@/statistics'
import { deriveSteps, repeatSteps, type Step } from './buildRecord'

function replaySteps(...steps: Step[]): ReplayKeyframe[] {
    return createReplayKeyframes(deriveSteps(...steps).rallies[0])
}

it('a replay passes through the stored release position', () => {
    const from = { x: 0.7, y: 0.25 }
    expect(replaySteps(['A', 'attack', 'shot', { from }])[1]).toMatchObject(from)
})

it('a goal ends inside the mouth that the scoring team attacks', () => {
    const keyframes = replaySteps(['B', 'attack', 'shot', { to: { x: 0.8, y: 0.9 }, goal: {} }])
    expect(keyframes.at(-1)).toMatchObject({ x: 0, y: 0.38 })
})

it('a long rally is replayed from its last five possessions', () => {
    expect(replaySteps(...repeatSteps(12, ['A', 'attack', 'shot']))[0].possessionIndex).toBe(7)
})

it('a long wait is shortened', () => {
    expect(replaySteps(['A', 'attack', 'shot', { waitMs: 14_000 }])[1].tMs).toBe(900)
})
