// Paths as the app sees them. The server maps them into the device's storage directory.
export const VIDEO_DIRECTORY = '/videos'
export const CACHE_DIRECTORY = '/cache'
export const PICKER_DIRECTORY = '/picker'
export const DATABASE_PATH = '/fivebar.sqlite'
