import { existsSync } from 'node:fs'
import path from 'node:path'
import { PBXFileReference, XcodeProject } from '@bacons/xcode'
import { FONTS } from '@/theme/typography'
import {
    listProjectFiles,
    PROJECT_ROOT,
    readAutolinkedLibraries,
    readProjectFile,
} from './projectFiles'

const project = XcodeProject.open(`${PROJECT_ROOT}/ios/Fivebar.xcodeproj/project.pbxproj`)
const infoPlist = readProjectFile('ios/Fivebar/Info.plist')

function listResourcePaths(): string[] {
    const resources = project.rootObject.getMainAppTarget('ios')!.getResourcesBuildPhase()
    return resources.props.files.map(file => (file.props.fileRef as PBXFileReference).getRealPath())
}

test('the ball tracker is autolinked as a pod', () => {
    const { platforms } = readAutolinkedLibraries()['fivebar-ball-tracker']

    expect(platforms.ios?.podspecPath).toMatch(/FivebarBallTracker\.podspec$/)
})

test('every resource of the app target exists', () => {
    expect(listResourcePaths().filter(filePath => !existsSync(filePath))).toEqual([])
})

test.each(Object.values(FONTS))('the font %s is bundled and registered', family => {
    expect(listResourcePaths().map(filePath => path.basename(filePath))).toContain(`${family}.ttf`)
    expect(infoPlist).toContain(`<string>${family}.ttf</string>`)
})

test.each(listProjectFiles('ios/*set/Contents.json'))('the images of %s exist', filePath => {
    const images: { filename?: string }[] = JSON.parse(readProjectFile(filePath)).images
    const fileNames = images.flatMap(image => image.filename ?? [])

    expect(listProjectFiles(`${path.dirname(filePath)}/*.png`)).toEqual(
        fileNames.map(fileName => `${path.dirname(filePath)}/${fileName}`),
    )
})

test('only the camera and the photo picker have a usage description', () => {
    expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
        'NSCameraUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ])
})

test('the privacy manifest declares no collected data and no tracking', () => {
    const privacyManifest = readProjectFile('ios/Fivebar/PrivacyInfo.xcprivacy')

    expect(privacyManifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/)
    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/)
})
