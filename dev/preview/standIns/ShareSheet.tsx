import type { ReactElement } from 'react'
import type { ShareRequest, ShareResult } from '@/services/device/sharing'
import { getFileUrl } from '../serverClient'

interface ShareSheetProps {
    request: ShareRequest
    onClose: (result: ShareResult) => void
}

export function ShareSheet({ request, onClose }: ShareSheetProps): ReactElement {
    const isImage = request.mimeType.startsWith('image/')
    return (
        <>
            <h2>{request.title}</h2>
            {request.filePaths.map(path => (
                <figure key={path}>
                    {isImage && <img src={getFileUrl(path)} alt="Shared image" />}
                    <a href={getFileUrl(path)} download>
                        Download {path.split('/').pop()}
                    </a>
                </figure>
            ))}
            {request.message && <p>{request.message}</p>}
            <footer>
                <button onClick={() => onClose('cancelled')}>Cancel</button>
                <button onClick={() => onClose('unknown')}>As on Android</button>
                <button onClick={() => onClose('shared')}>Done</button>
            </footer>
        </>
    )
}
