import assert from 'node:assert/strict'
import { before, describe, it } from 'node:test'
import type { VideoAnalysis } from '../../dev/cli/videoAnalysis'
import truth from '../../dev/sample/sample-set.truth.json'
import { analyzeFile, createTemporaryDirectory } from './commands'
import { CLIP_START_MS, createVariant, REFERENCE_VARIANT, VARIANTS } from './variants'

const MAX_TIME_ERROR_MS = 200
/** Of the clip's nine or so possessions, this many may be missing or extra. */
const MAX_UNMATCHED_COUNT = 1

type Possessions = VideoAnalysis['possessions']

function assertSampleGoals({ goals }: VideoAnalysis): void {
    assert.deepEqual(
        goals.map(({ team, type, rod }) => ({ team, type, rod })),
        truth.goals.map(({ team, type, rod }) => ({ team, type, rod })),
    )
    goals.forEach(({ tMs }, index) => {
        const expectedMs = truth.goals[index].tMs - CLIP_START_MS
        assert.ok(Math.abs(tMs - expectedMs) <= MAX_TIME_ERROR_MS, `tMs=${tMs}, not ${expectedMs}`)
    })
}

function listUnmatched(possessions: Possessions, others: Possessions): Possessions {
    return possessions.filter(
        ({ team, rod, endMs }) =>
            !others.some(
                other =>
                    other.team === team &&
                    other.rod === rod &&
                    Math.abs(other.endMs - endMs) <= MAX_TIME_ERROR_MS,
            ),
    )
}

const directory = createTemporaryDirectory()
let reference: VideoAnalysis

before(() => {
    reference = analyzeFile(createVariant(REFERENCE_VARIANT, directory))
})

describe(REFERENCE_VARIANT.name, () => {
    it("gives the sample's goals", () => assertSampleGoals(reference))
})

for (const variant of VARIANTS) {
    describe(variant.name, () => {
        let analysis: VideoAnalysis

        before(() => {
            analysis = analyzeFile(createVariant(variant, directory))
        })

        it("gives the sample's goals", () => assertSampleGoals(analysis))

        it('gives nearly the same possessions as the reference', () => {
            const unmatched = [
                ...listUnmatched(reference.possessions, analysis.possessions),
                ...listUnmatched(analysis.possessions, reference.possessions),
            ]
            assert.ok(unmatched.length <= MAX_UNMATCHED_COUNT, JSON.stringify(unmatched))
        })
    })
}
