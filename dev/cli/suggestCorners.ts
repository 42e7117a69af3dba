import { parseArgs } from 'node:util'
import { createHostBallTracker } from '../tracker/hostBallTracker'
import { getVideoPath, runCommand } from './command'

const USAGE = 'npm run suggest-corners -- VIDEO'

runCommand(async () => {
    const videoPath = getVideoPath(parseArgs({ allowPositionals: true }).positionals, USAGE)
    const tracker = createHostBallTracker()
    const { widthPx, heightPx } = await tracker.probeVideo(videoPath)
    const { corners } = await tracker.suggestCorners(videoPath, 0)
    console.log(JSON.stringify({ corners, width: widthPx, height: heightPx }))
})
