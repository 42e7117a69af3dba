import chunk from 'lodash/chunk'

/** The heaviest work on a set takes about 2 ms in an interpreter, so a batch stays near 50 ms. */
const BATCH_SIZE = 25

/** Maps a library's sets, and lets the interface render and handle touches between batches. */
export async function mapInBatches<Item, Result>(
    items: readonly Item[],
    transform: (item: Item) => Result,
): Promise<Result[]> {
    const results: Result[] = []
    for (const batch of chunk(items, BATCH_SIZE)) {
        if (results.length > 0) await new Promise<void>(resolve => setTimeout(resolve, 0))
        results.push(...batch.map(item => transform(item)))
    }
    return results
}
