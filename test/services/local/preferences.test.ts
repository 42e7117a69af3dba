import { createPreferenceRepository } from '@/services/local/preferences'
import { FakeKeyValueStore } from '../../fakes/fakeKeyValueStore'

it('keeps the other preferences when one is saved', async () => {
    const preferences = createPreferenceRepository(new FakeKeyValueStore())

    await preferences.save({ theme: 'light' })
    await preferences.save({ lastBackupAt: 1000 })

    expect(await preferences.load()).toMatchObject({ theme: 'light', lastBackupAt: 1000 })
})

it('reads an invalid value as its default and keeps the valid ones', async () => {
    const store = new FakeKeyValueStore()
    await store.setItem('preferences', '{"theme":"sepia","lastBackupAt":1000}')

    expect(await createPreferenceRepository(store).load()).toMatchObject({
        theme: 'system',
        lastBackupAt: 1000,
    })
})

it('replaces stored text that is not JSON', async () => {
    const store = new FakeKeyValueStore()
    await store.setItem('preferences', '{"theme":"li')
    const preferences = createPreferenceRepository(store)

    await preferences.save({ theme: 'dark' })

    expect(await preferences.load()).toMatchObject({ theme: 'dark' })
})
