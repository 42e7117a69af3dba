/**
 * Runs a step whose failure loses no record, such as a clean-up that start-up repeats, and returns
 * undefined if it fails. Throwing would report a committed change as failed.
 */
export async function attemptOptionalStep<Result>(
    step: () => Promise<Result>,
): Promise<Result | undefined> {
    const [outcome] = await Promise.allSettled([step()])
    return outcome.status === 'fulfilled' ? outcome.value : undefined
}
