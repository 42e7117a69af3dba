import { globSync } from 'node:fs'
import { XMLParser } from 'fast-xml-parser'
import { listProjectFiles, readAutolinkedLibraries, readProjectFile } from './projectFiles'

type Attributes = Record<string, string>

interface Manifest {
    'uses-permission'?: Attributes[]
    application: Attributes & { activity: Attributes }
}

/** Declared or implied by Maven dependencies (ExoPlayer), whose manifests are not installed. */
const TRANSITIVE_PERMISSIONS = [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.WAKE_LOCK',
]

const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => name === 'uses-permission',
})
const readManifest = (filePath: string): Manifest =>
    parser.parse(readProjectFile(filePath)).manifest

const libraries = readAutolinkedLibraries()
const mainManifest = readManifest('android/app/src/main/AndroidManifest.xml')

test('the ball tracker is autolinked as a C++ module whose target and header exist', () => {
    const linking = libraries['fivebar-ball-tracker'].platforms.android!

    expect(linking.isPureCxxDependency).toBe(true)
    expect(readProjectFile(linking.cxxModuleCMakeListsPath)).toContain(
        `add_library(${linking.cxxModuleCMakeListsModuleName} `,
    )
    expect(
        readProjectFile(`modules/ball-tracker/cpp/binding/${linking.cxxModuleHeaderName}.h`),
    ).toContain(`class ${linking.cxxModuleHeaderName} `)
})

test('a release build asks for the camera only, also with the libraries’ manifests', () => {
    const libraryManifests = Object.values(libraries)
        .flatMap(({ platforms }) => globSync(`${platforms.android?.sourceDir}/src/main/*.xml`))
        .map(readManifest)
    const releaseManifest = readManifest('android/app/src/release/AndroidManifest.xml')
    const elements = [mainManifest, releaseManifest, ...libraryManifests].flatMap(
        manifest => manifest['uses-permission'] ?? [],
    )

    const permissions = new Set([
        ...TRANSITIVE_PERMISSIONS,
        ...elements.map(element => element['android:name']),
    ])
    for (const element of elements.filter(entry => entry['tools:node'] === 'remove')) {
        permissions.delete(element['android:name'])
    }

    expect(libraryManifests).not.toEqual([])
    expect([...permissions]).toEqual(['android.permission.CAMERA'])
})

test('cloud backup and device transfer are off', () => {
    expect(mainManifest.application).toMatchObject({
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
})

test('folding does not recreate the activity', () => {
    expect(mainManifest.application.activity['android:configChanges'].split('|')).toEqual(
        expect.arrayContaining(['density', 'screenLayout', 'screenSize', 'smallestScreenSize']),
    )
})

test('every resource that an XML file refers to is defined', () => {
    const filePaths = listProjectFiles('android/app/src/*.xml')
    const xml = filePaths.map(readProjectFile).join('\n')
    const isDefined = ([, type, name]: RegExpExecArray): boolean =>
        xml.includes(`<${type} name="${name}"`) ||
        filePaths.some(
            filePath => filePath.includes(`/${type}`) && filePath.endsWith(`/${name}.xml`),
        )

    const undefinedReferences = [
        ...xml.matchAll(/@(color|drawable|mipmap|string|style|xml)\/(\w+)/g),
    ]
        // AppCompat defines the resources that start with abc_.
        .filter(match => !match[2].startsWith('abc_') && !isDefined(match))

    expect(undefinedReferences.map(([reference]) => reference)).toEqual([])
})
