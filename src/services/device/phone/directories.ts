import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs'

export const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/database`
export const VIDEO_DIRECTORY = `${DocumentDirectoryPath}/videos`
export const CACHE_DIRECTORY = `${CachesDirectoryPath}/fivebar`
