import type { CameraPosition } from '@/types'

export const MOUNT_ADVICE: Record<CameraPosition, { verdict: string; advice: string }> = {
    overhead: {
        verdict: 'Best results',
        advice: 'Fix the phone about 1.2 m above the center spot, looking straight down. An arm on a light stand works well.',
    },
    behindGoal: {
        verdict: 'Easiest to set up',
        advice: 'Put a tripod behind one goal, as high as it goes, and tilt the phone down. The lower it sits, the more the figures hide the ball.',
    },
}

/** The parts of a guide drawing that differ from a well-framed table. */
export type GuideScene =
    | 'framed'
    | 'cropped'
    | 'sideways'
    | 'upright'
    | 'clamped'
    | 'shaken'
    | 'evenLight'
    | 'glare'
    | 'denseTrail'
    | 'sparseTrail'
    | 'clearView'
    | 'hand'

export interface GuideExample {
    scene: GuideScene
    caption: string
}

export interface FilmingRule {
    title: string
    advice: string
    goodExample: GuideExample
    badExample: GuideExample
}

export const FILMING_RULES: FilmingRule[] = [
    {
        title: 'Get the whole table in',
        advice: 'All four corners and both goals must be in the picture. Fill the frame, but leave a small margin.',
        goodExample: { scene: 'framed', caption: 'Four corners' },
        badExample: { scene: 'cropped', caption: 'Goal cut off' },
    },
    {
        title: 'Film in landscape',
        advice: 'Turn the phone sideways and wait for the screen to follow before you lay it flat.',
        goodExample: { scene: 'sideways', caption: 'Sideways' },
        badExample: { scene: 'upright', caption: 'Upright' },
    },
    {
        title: 'Keep the phone steady',
        advice: 'Use a mount that stands on the floor or hangs from the ceiling. One that is fixed to the table shakes with every shot.',
        goodExample: { scene: 'clamped', caption: 'In a mount' },
        badExample: { scene: 'shaken', caption: 'Handheld' },
    },
    {
        title: 'Light it evenly',
        advice: 'Bright, even light keeps a fast ball sharp. Avoid glare and hard shadows, and play with a ball that stands out from the field.',
        goodExample: { scene: 'evenLight', caption: 'Even light' },
        badExample: { scene: 'glare', caption: 'Glare, shadow' },
    },
    {
        title: 'Film at 60 fps',
        advice: 'Fivebar picks 60 frames per second if your phone offers it. For a video to import, choose 1080p at 60 in your camera app, without slow motion.',
        goodExample: { scene: 'denseTrail', caption: '60 fps' },
        badExample: { scene: 'sparseTrail', caption: 'Under 30 fps' },
    },
    {
        title: 'No hands over the lens',
        advice: 'Keep hands and heads out of the way while the ball is in play. Reaching in to serve is fine.',
        goodExample: { scene: 'clearView', caption: 'Clear view' },
        badExample: { scene: 'hand', caption: 'Ball hidden' },
    },
]
