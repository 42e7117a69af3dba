import { AppError } from '@/services/appError'

/** Loads a record from `repository`, and throws `notFound` if it has none with `id`. */
export async function requireRecord<Entity>(
    repository: { load(id: string): Promise<Entity | undefined> },
    id: string,
): Promise<Entity> {
    const record = await repository.load(id)
    if (record === undefined) {
        throw new AppError('notFound', `no record has id=${id}`)
    }
    return record
}
