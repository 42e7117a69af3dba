import type { Point, TimeRange } from '@/types'

const FIELD_OFFSETS = {
    tMs: 0,
    x: 1,
    y: 2,
    imageX: 3,
    imageY: 4,
    confidence: 5,
    tableActivity: 6,
} as const
const FIELD_COUNT = 7
const FRAME_BYTE_COUNT = FIELD_COUNT * Float32Array.BYTES_PER_ELEMENT

/** Below this confidence a position is the tracker's estimate for a hidden ball. */
export const MIN_SEEN_CONFIDENCE = 0.5

export interface TrackFrame {
    tMs: number
    /** Table coordinates: 0–1 on the playfield, beyond that inside a goal. */
    x: number
    y: number
    /** Fractions of the displayed frame. */
    imageX: number
    imageY: number
    /** 0 when no ball is in play; the positions are then meaningless. */
    confidence: number
    /** How much the rods move, from 0 to 1. */
    tableActivity: number
}

/** Both ends are included. */
export interface IndexRange {
    firstIndex: number
    lastIndex: number
}

/** A read-only view over the tracker's result: one record a decoded frame, in time order. */
export class Track {
    readonly frameCount: number
    private readonly values: Float32Array

    private constructor(values: Float32Array) {
        this.values = values
        this.frameCount = values.length / FIELD_COUNT
    }

    /** Does not copy. Throws a RangeError unless `buffer` holds whole frames. */
    static fromBuffer(buffer: ArrayBuffer): Track {
        if (buffer.byteLength % FRAME_BYTE_COUNT !== 0) {
            throw new RangeError(
                `buffer.byteLength=${buffer.byteLength} is not a multiple of ${FRAME_BYTE_COUNT}`,
            )
        }
        return new Track(new Float32Array(buffer))
    }

    static fromFrames(frames: readonly TrackFrame[]): Track {
        const values = new Float32Array(frames.length * FIELD_COUNT)
        frames.forEach(({ tMs, x, y, imageX, imageY, confidence, tableActivity }, index) =>
            values.set([tMs, x, y, imageX, imageY, confidence, tableActivity], index * FIELD_COUNT),
        )
        return new Track(values)
    }

    /** Returns a copy in the tracker's format. */
    toBuffer(): ArrayBuffer {
        return this.values.slice().buffer
    }

    getTimeMs(index: number): number {
        return this.values[index * FIELD_COUNT + FIELD_OFFSETS.tMs]
    }

    getX(index: number): number {
        return this.values[index * FIELD_COUNT + FIELD_OFFSETS.x]
    }

    getY(index: number): number {
        return this.values[index * FIELD_COUNT + FIELD_OFFSETS.y]
    }

    getImagePosition(index: number): Point {
        const offset = index * FIELD_COUNT
        return {
            x: this.values[offset + FIELD_OFFSETS.imageX],
            y: this.values[offset + FIELD_OFFSETS.imageY],
        }
    }

    getConfidence(index: number): number {
        return this.values[index * FIELD_COUNT + FIELD_OFFSETS.confidence]
    }

    getTableActivity(index: number): number {
        return this.values[index * FIELD_COUNT + FIELD_OFFSETS.tableActivity]
    }

    /** Whether a ball is in play, seen or hidden. */
    hasBall(index: number): boolean {
        return this.getConfidence(index) > 0
    }

    isBallSeen(index: number): boolean {
        return this.getConfidence(index) >= MIN_SEEN_CONFIDENCE
    }

    getFrame(index: number): TrackFrame {
        const imagePosition = this.getImagePosition(index)
        return {
            tMs: this.getTimeMs(index),
            x: this.getX(index),
            y: this.getY(index),
            imageX: imagePosition.x,
            imageY: imagePosition.y,
            confidence: this.getConfidence(index),
            tableActivity: this.getTableActivity(index),
        }
    }

    /** Allocates an object a frame, so it is meant for a short slice such as a ball trail. */
    listFrames(): TrackFrame[] {
        return Array.from({ length: this.frameCount }, (_, index) => this.getFrame(index))
    }

    /** Returns the index of the first frame at or after `tMs`, or `frameCount` if there is none. */
    findFrameIndex(tMs: number): number {
        let lowIndex = 0
        let highIndex = this.frameCount
        while (lowIndex < highIndex) {
            const middleIndex = Math.floor((lowIndex + highIndex) / 2)
            if (this.getTimeMs(middleIndex) < tMs) {
                lowIndex = middleIndex + 1
            } else {
                highIndex = middleIndex
            }
        }
        return lowIndex
    }

    /** Returns a copy whose frames in `ranges` have `confidence`. */
    replaceConfidence(ranges: readonly TimeRange[], confidence: number): Track {
        const values = this.values.slice()
        for (const { startMs, endMs } of ranges) {
            const endIndex = this.findFrameIndex(endMs)
            for (let index = this.findFrameIndex(startMs); index < endIndex; index++) {
                values[index * FIELD_COUNT + FIELD_OFFSETS.confidence] = confidence
            }
        }
        return new Track(values)
    }

    /** Returns the frames from `startMs` up to, but not including, `endMs`, without a copy. */
    slice({ startMs, endMs }: TimeRange): Track {
        return this.sliceFrames({
            firstIndex: this.findFrameIndex(startMs),
            lastIndex: this.findFrameIndex(endMs) - 1,
        })
    }

    sliceFrames({ firstIndex, lastIndex }: IndexRange): Track {
        return new Track(
            this.values.subarray(firstIndex * FIELD_COUNT, (lastIndex + 1) * FIELD_COUNT),
        )
    }
}
