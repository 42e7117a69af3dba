import range from 'lodash/range'
import { mapInBatches } from '@/services/data/mapInBatches'

const items = range(100)

it('keeps the order across batches', async () => {
    expect(await mapInBatches(items, String)).toEqual(items.map(String))
})

it('lets a timer fire before the last item is mapped', async () => {
    let hasFired = false
    setTimeout(() => (hasFired = true), 0)

    expect(await mapInBatches(items, () => hasFired)).toContain(true)
})
