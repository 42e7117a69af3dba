export interface TaskScheduler {
    /**
     * Runs tasks one at a time in call order, so that none writes on the basis of a stale read. A
     * task must not await another exclusive task.
     */
    runExclusive<Result>(task: () => Promise<Result>): Promise<Result>
    /** While a task with the same `key` is pending, returns its result instead of running `task`. */
    runOnce<Result>(key: string, task: () => Promise<Result>): Promise<Result>
}

export function createTaskScheduler(): TaskScheduler {
    let lastTask: Promise<unknown> = Promise.resolve()
    const pendingTasks = new Map<string, Promise<unknown>>()

    return {
        runExclusive(task) {
            const result = lastTask.then(task, task)
            lastTask = result
            return result
        },
        runOnce<Result>(key: string, task: () => Promise<Result>) {
            const result = pendingTasks.get(key) ?? task().finally(() => pendingTasks.delete(key))
            pendingTasks.set(key, result)
            return result as Promise<Result>
        },
    }
}
