import { cumsum, pairs } from 'd3-array'
import clamp from 'lodash/clamp'
import { type JSX, useMemo } from 'react'
import Animated, { interpolate, type SharedValue, useAnimatedProps } from 'react-native-reanimated'
import { Circle, Path, Rect } from 'react-native-svg'
import { toDrawingPoint } from '@/components/drawings/drawingGeometry'
import { TableDrawing } from '@/components/drawings/TableDrawing'
import type { ReplayKeyframe } from '@/statistics'
import { useTheme } from '@/theme'
import type { BySide, TeamColor } from '@/types'
import { GOAL_WIDTH_MM, TABLE_LENGTH_MM, TABLE_WIDTH_MM } from '@/types'

const AnimatedCircle = Animated.createAnimatedComponent(Circle)
const AnimatedPath = Animated.createAnimatedComponent(Path)

/** Larger than life, to be seen on a phone. */
const BALL_RADIUS = 23
const BALL_OUTLINE_WIDTH = 6
const BALL_MARGIN = BALL_RADIUS + BALL_OUTLINE_WIDTH / 2
const GOAL_DEPTH = 10

export interface ReplayDrawingProps {
    description: string
    /** At least two. */
    keyframes: readonly ReplayKeyframe[]
    elapsedMs: SharedValue<number>
    colors: BySide<TeamColor>
}

interface BallPath {
    timesMs: number[]
    xs: number[]
    ys: number[]
    /** The length of the path up to each keyframe. */
    distances: number[]
    outline: string
}

function createBallPath(keyframes: readonly ReplayKeyframe[]): BallPath {
    const points = keyframes.map(toDrawingPoint).map(({ x, y }) => ({
        x: clamp(x, BALL_MARGIN, TABLE_LENGTH_MM - BALL_MARGIN),
        y: clamp(y, BALL_MARGIN, TABLE_WIDTH_MM - BALL_MARGIN),
    }))
    const lengths = pairs(points, (from, to) => Math.hypot(to.x - from.x, to.y - from.y))
    return {
        timesMs: keyframes.map(({ tMs }) => tMs),
        xs: points.map(({ x }) => x),
        ys: points.map(({ y }) => y),
        distances: [0, ...cumsum(lengths)],
        outline: `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`,
    }
}

/** The ball and its trail on the table at `elapsedMs`, animated on the UI thread. */
export function ReplayDrawing({
    description,
    keyframes,
    elapsedMs,
    colors: sideColors,
}: ReplayDrawingProps): JSX.Element {
    const { colors, teamColors } = useTheme()
    const { timesMs, xs, ys, distances, outline } = useMemo(
        () => createBallPath(keyframes),
        [keyframes],
    )
    const length = distances[distances.length - 1]
    const ballProps = useAnimatedProps(() => ({
        cx: interpolate(elapsedMs.get(), timesMs, xs),
        cy: interpolate(elapsedMs.get(), timesMs, ys),
    }))
    const trailProps = useAnimatedProps(() => ({
        strokeDashoffset: length - interpolate(elapsedMs.get(), timesMs, distances),
    }))
    const goal = { y: (TABLE_WIDTH_MM - GOAL_WIDTH_MM) / 2, height: GOAL_WIDTH_MM }
    return (
        <TableDrawing description={description} colors={sideColors} getRodOpacity={() => 0.55}>
            <Rect {...goal} width={GOAL_DEPTH} fill={teamColors[sideColors.A]} />
            <Rect
                {...goal}
                x={TABLE_LENGTH_MM - GOAL_DEPTH}
                width={GOAL_DEPTH}
                fill={teamColors[sideColors.B]}
            />
            <Circle cx={xs[0]} cy={ys[0]} r={11} fill={colors.accent} />
            <AnimatedPath
                animatedProps={trailProps}
                d={outline}
                fill="none"
                stroke={colors.accent}
                strokeWidth={8}
                strokeLinejoin="round"
                strokeDasharray={[length, length]}
            />
            <AnimatedCircle
                animatedProps={ballProps}
                r={BALL_RADIUS}
                fill={colors.ball}
                stroke={colors.accent}
                strokeWidth={BALL_OUTLINE_WIDTH}
            />
        </TableDrawing>
    )
}
