import licenses from '@/screens/settings/licenses.json'
import { APP_VERSION } from '@/utils/appVersion'
import { dependencies, version } from '../../../package.json'

it('shows the version of package.json', () => {
    expect(APP_VERSION).toBe(version)
})

it('lists the license of every dependency, as `npm run licenses` does', () => {
    const expectedNames = Object.entries(dependencies)
        .filter(([, range]) => !range.startsWith('file:'))
        .map(([name]) => name)

    expect(licenses.map(license => license.name)).toEqual(expect.arrayContaining(expectedNames))
})
