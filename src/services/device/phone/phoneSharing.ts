import { Platform } from 'react-native'
import Share from 'react-native-share'
import { captureRef } from 'react-native-view-shot'
import type { Sharing } from '@/services/device/sharing'
import { convertPathToUri, convertUriToPath } from './fileUri'
import { phoneFileStore } from './phoneFileStore'

export const phoneSharing: Sharing = {
    async captureView(view) {
        const temporaryPath = convertUriToPath(await captureRef(view, { format: 'png' }))
        // On Android view-shot may write to the external cache, which cannot be shared.
        const fileName = temporaryPath.slice(temporaryPath.lastIndexOf('/') + 1)
        const path = `${phoneFileStore.cacheDirectory}/${fileName}`
        await phoneFileStore.moveFile(temporaryPath, path)
        return path
    },
    async openShareSheet({ title, message, filePaths, mimeType }) {
        const urls = filePaths.map(convertPathToUri)
        const { success } = await Share.open({
            title,
            subject: title,
            message,
            // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
            ...(urls.length === 1 ? { url: urls[0] } : { urls }),
            type: mimeType,
            failOnCancel: false,
            // "Save Image" would ask for photo library access.
            excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'],
        })
        if (success) return 'shared'
        // Most Android apps return RESULT_CANCELED after a completed share too.
        return Platform.OS === 'android' ? 'unknown' : 'cancelled'
    },
}
