import * as fs from '@dr.pogodin/react-native-fs'
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker'
import { launchImageLibrary } from 'react-native-image-picker'
import { validate as isUuid } from 'uuid'
import type {
    DocumentPickResult,
    PickedFile,
    Picker,
    VideoPickResult,
} from '@/services/device/picker'
import { convertUriToPath } from './fileUri'

/**
 * The image picker copies into the temporary directory: on Android several times under this
 * prefix, on iOS once under the video's own name.
 */
const VIDEO_COPY_NAME = /^rn_image_picker_lib_temp_|\.(mov|mp4|m4v|3gp|avi)$/i

async function describeCopy(uri: string): Promise<PickedFile> {
    const path = convertUriToPath(uri)
    const { size } = await fs.stat(path)
    return { status: 'picked', path, sizeBytes: size }
}

async function pickVideo(): Promise<VideoPickResult> {
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
        mediaType: 'video',
        // Any other mode makes iOS transcode the video, which takes minutes.
        assetRepresentationMode: 'current',
    })
    if (didCancel) {
        return { status: 'cancelled' }
    }
    if (errorCode === 'permission') {
        return { status: 'denied' }
    }
    const uri = assets?.[0]?.uri
    if (uri === undefined) {
        throw new Error(`The picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`)
    }
    return describeCopy(uri)
}

async function pickDocument(): Promise<DocumentPickResult> {
    try {
        const [{ uri }] = await pick()
        const [copy] = await keepLocalCopy({
            files: [{ uri, fileName: 'document' }],
            destination: 'cachesDirectory',
        })
        if (copy.status === 'error') {
            throw new Error(`Copying the document failed: ${copy.copyError}`)
        }
        return await describeCopy(copy.localUri)
    } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
            return { status: 'cancelled' }
        }
        throw error
    }
}

async function deleteCopies(): Promise<void> {
    const temporaryEntries = await fs.readDir(fs.TemporaryDirectoryPath)
    const cacheEntries = await fs.readDir(fs.CachesDirectoryPath)
    const copies = [
        ...temporaryEntries.filter(entry => entry.isFile() && VIDEO_COPY_NAME.test(entry.name)),
        // The document picker puts each copy into a directory named by a UUID.
        ...cacheEntries.filter(entry => entry.isDirectory() && isUuid(entry.name)),
    ]
    await Promise.all(copies.map(copy => fs.unlink(copy.path)))
}

export const phonePicker: Picker = { pickVideo, pickDocument, deleteCopies }
