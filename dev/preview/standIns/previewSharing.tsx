import { toBlob } from 'html-to-image'
import type { Sharing } from '@/services/device/sharing'
import { CACHE_DIRECTORY } from '../devicePaths'
import { uploadFile } from '../serverClient'
import { assertWritable } from './assertWritable'
import { ShareSheet } from './ShareSheet'
import { showSystemSheet } from './showSystemSheet'

// A phone captures a view at its pixel density, whatever the view's position on screen.
const CAPTURE_OPTIONS = { pixelRatio: 3, style: { position: 'relative', inset: '0', margin: '0' } }

export const previewSharing: Sharing = {
    async captureView(view) {
        assertWritable('files')
        const element: unknown = view.current
        const image = element instanceof HTMLElement && (await toBlob(element, CAPTURE_OPTIONS))
        if (!image) {
            throw new Error('the view to capture is unmounted or has no size')
        }
        const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.png`
        await uploadFile(path, image)
        return path
    },
    openShareSheet: request =>
        showSystemSheet('Share sheet', close => <ShareSheet request={request} onClose={close} />),
}
