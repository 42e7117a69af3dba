/**
 * Runs a step whose failure loses no record, such as a clean-up that start-up repeats, and returns
 * whether it succeeded. Throwing would report a committed change as failed.
 */
export async function attemptOptionalStep(step: () => Promise<void>): Promise<boolean> {
    const [result] = await Promise.allSettled([step()])
    return result.status === 'fulfilled'
}
