import { v4 as createUuid } from 'uuid'

const MODULUS = 2 ** 32

/** A seeded linear congruential generator, so that the same seed gives the same season. */
export class Random {
    private state: number

    constructor(seed: number) {
        this.state = seed
    }

    /** From 0 up to 1. */
    drawFraction(): number {
        this.state = (this.state * 1664525 + 1013904223) % MODULUS
        return this.state / MODULUS
    }

    drawBetween(min: number, max: number): number {
        return min + this.drawFraction() * (max - min)
    }

    drawIndex(length: number): number {
        return Math.floor(this.drawFraction() * length)
    }

    drawBoolean(probability: number): boolean {
        return this.drawFraction() < probability
    }

    /** Bell-shaped, and never further than `maxDeviation` from `center`. */
    drawAround(center: number, maxDeviation: number): number {
        return center + (this.drawFraction() + this.drawFraction() - 1) * maxDeviation
    }

    drawItem<Item>(items: readonly Item[]): Item {
        return items[this.drawIndex(items.length)]
    }

    drawDistinctItems<Item>(items: readonly Item[], itemCount: number): Item[] {
        const remaining = [...items]
        return Array.from(
            { length: itemCount },
            () => remaining.splice(this.drawIndex(remaining.length), 1)[0],
        )
    }

    drawId(): string {
        return createUuid({ random: Uint8Array.from({ length: 16 }, () => this.drawIndex(256)) })
    }
}
