import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import sortBy from 'lodash/sortBy'
import uniqBy from 'lodash/uniqBy'
import { listShippedPackages } from './listShippedPackages'

const OUTPUT_PATH = 'src/screens/settings/licenses.json'

interface License {
    name: string
    license: string
    text: string
}

/** Joins the lines of each paragraph, so that the text wraps to the screen. */
function readLicenseText(path: string): string {
    return readFileSync(path, 'utf8')
        .trim()
        .split(/\n\s*\n/)
        .map(paragraph =>
            paragraph
                .replace(/[-=]{4,}/g, '')
                .replace(/\s+/g, ' ')
                .trim(),
        )
        .join('\n\n')
}

function readPackageLicense(directory: string): License {
    const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'))
    const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry))
    const text = fileName
        ? readLicenseText(join(directory, fileName))
        : `The authors of ${name} publish it under the ${license} license.`
    return { name, license, text }
}

/** What ships without being an npm package of its own. */
function listOtherLicenses(): License[] {
    const apacheText = readLicenseText('node_modules/typescript/LICENSE.txt')
    return [
        { name: 'Barlow', license: 'OFL-1.1', text: readLicenseText('assets/fonts/OFL.txt') },
        { name: 'Material Design Icons', license: 'Apache-2.0', text: apacheText },
        { name: 'AndroidX and Media3', license: 'Apache-2.0', text: apacheText },
        { name: 'SQLite', license: 'Public domain', text: 'SQLite is in the public domain.' },
        {
            name: 'stb_image_write',
            license: 'Public domain',
            text: 'Sean Barrett has released stb_image_write into the public domain.',
        },
    ]
}

const packageLicenses = uniqBy(listShippedPackages().map(readPackageLicense), 'name')
const licenses = [...listOtherLicenses(), ...sortBy(packageLicenses, 'name')]
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 4)}\n`)
console.log(`Wrote ${licenses.length} licenses to ${OUTPUT_PATH}`)
