const FILE_SCHEME = 'file://'

export function convertPathToUri(path: string): string {
    return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/')
}

/** Libraries return a percent-encoded `file://` URI or a plain path, depending on the platform. */
export function convertUriToPath(uri: string): string {
    return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri
}
