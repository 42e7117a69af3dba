import { type JSX, memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { getTrackPercent } from '@/components/organisms/video/Scrubber'
import { RADIUS, useTheme } from '@/theme'
import type { GameSet, Goal } from '@/types'

const MARK_WIDTH = 4

export interface GoalMarksProps {
    set: GameSet
    goals: readonly Goal[]
}

function GoalMarkList({ set, goals }: GoalMarksProps): JSX.Element[] {
    const { teamColors } = useTheme()
    return goals
        .filter(goal => goal.state !== 'rejected')
        .map(({ id, tMs, team }) => {
            const backgroundColor = teamColors[set.teams[team].color]
            const left = getTrackPercent(tMs, set)
            return <View key={id} style={[styles.mark, { left, backgroundColor }]} />
        })
}

/** A mark on the scrubber for each goal. Memoized, because the scrubber renders on each tick. */
export const GoalMarks = memo(GoalMarkList)

const styles = StyleSheet.create({
    mark: {
        position: 'absolute',
        width: MARK_WIDTH,
        height: 16,
        marginLeft: -MARK_WIDTH / 2,
        borderRadius: RADIUS.pill,
    },
})
