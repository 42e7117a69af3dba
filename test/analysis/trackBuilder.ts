import { analyzeTrack, Track, type TrackAnalysis, type TrackFrame } from '@/analysis'
import { TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'

/** The x of each rod, in millimeters. Team A scores at x = 1200. */
export const ROD_MM = {
    goalieA: 75,
    defenseA: 225,
    attackB: 375,
    midfieldA: 525,
    midfieldB: 675,
    attackA: 825,
    defenseB: 975,
    goalieB: 1125,
}
export const CENTER_Y_MM = TABLE_WIDTH_MM / 2

const CONFIDENCES = { seen: 1, hidden: 0.3, absent: 0 }
const ACTIVITY_IN_PLAY = 0.5

interface Keyframe {
    tMs: number
    xMm: number
    yMm: number
    /** These two hold from the previous keyframe up to this one. */
    visibility: keyof typeof CONFIDENCES
    hasActiveRods: boolean
}

type LegOptions = Partial<Pick<Keyframe, 'visibility' | 'hasActiveRods'>>

/** Describes a ball's movement as straight legs, in millimeters, and samples it at a frame rate. */
export class TrackBuilder {
    private readonly keyframes: Keyframe[]

    constructor(xMm: number, yMm = CENTER_Y_MM) {
        this.keyframes = [{ tMs: 0, xMm, yMm, visibility: 'seen', hasActiveRods: true }]
    }

    private get current(): Keyframe {
        return this.keyframes[this.keyframes.length - 1]
    }

    wait(durationMs: number, options: LegOptions = {}): this {
        return this.addLeg(durationMs, this.current.xMm, this.current.yMm, options)
    }

    moveTo(xMm: number, yMm: number, speedMps: number, options: LegOptions = {}): this {
        const distanceMm = Math.hypot(xMm - this.current.xMm, yMm - this.current.yMm)
        return this.addLeg(distanceMm / speedMps, xMm, yMm, options)
    }

    /** Moves straight along the table. */
    playTo(xMm: number, speedMps: number, options: LegOptions = {}): this {
        return this.moveTo(xMm, this.current.yMm, speedMps, options)
    }

    /** Takes the ball out of play while the rods stand still, and puts it back at a position. */
    restartAt(xMm: number, yMm = 200, durationMs = 4000): this {
        return this.addLeg(durationMs, xMm, yMm, { visibility: 'absent', hasActiveRods: false })
    }

    /** Holds the ball for a second, passes it to `xMm`, and holds it there for a second. */
    holdAndPassTo(xMm: number, speedMps = 3): this {
        return this.wait(1000).playTo(xMm, speedMps).wait(1000)
    }

    build(fps = 60): Track {
        const frames: TrackFrame[] = []
        let keyframeIndex = 1
        for (let index = 0; (index * 1000) / fps < this.current.tMs; index++) {
            const tMs = (index * 1000) / fps
            while (this.keyframes[keyframeIndex].tMs <= tMs) {
                keyframeIndex++
            }
            const [from, to] = this.keyframes.slice(keyframeIndex - 1, keyframeIndex + 1)
            const fraction = (tMs - from.tMs) / (to.tMs - from.tMs)
            frames.push({
                tMs,
                x: (from.xMm + (to.xMm - from.xMm) * fraction) / TABLE_LENGTH_MM,
                y: (from.yMm + (to.yMm - from.yMm) * fraction) / TABLE_WIDTH_MM,
                imageX: 0,
                imageY: 0,
                confidence: CONFIDENCES[to.visibility],
                tableActivity: to.hasActiveRods ? ACTIVITY_IN_PLAY : 0,
            })
        }
        return Track.fromFrames(frames)
    }

    analyze(fps = 60): TrackAnalysis {
        return analyzeWithSequentialIds(this.build(fps))
    }

    private addLeg(durationMs: number, xMm: number, yMm: number, options: LegOptions): this {
        const tMs = this.current.tMs + durationMs
        this.keyframes.push({ tMs, xMm, yMm, visibility: 'seen', hasActiveRods: true, ...options })
        return this
    }
}

export function analyzeWithSequentialIds(track: Track): TrackAnalysis {
    let idCount = 0
    return analyzeTrack(track, { createId: () => `id-${idCount++}` })
}

/** Returns one string a possession, such as "A midfield". */
export function listRods({ possessions }: TrackAnalysis): string[] {
    return possessions.map(({ team, rod }) => `${team} ${rod}`)
}

/** Team A serves and passes to its attack rod, which then holds the ball until 2100 ms. */
export function buildAttack(): TrackBuilder {
    return new TrackBuilder(ROD_MM.midfieldA).holdAndPassTo(ROD_MM.attackA)
}
