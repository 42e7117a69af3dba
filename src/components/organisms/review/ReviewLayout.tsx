import type { JSX, ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { BottomBar } from '@/components/molecules/BottomBar'
import { useLayout, type Layout } from '@/hooks/useLayout'
import { createStyleHook, DARK_THEME, HINGE_GUTTER, SPACING, ThemeContext } from '@/theme'
import { VideoBackdrop } from '../video/VideoBackdrop'

/** The most that the video takes of the window's height, so that the list keeps some rows. */
const MAX_VIDEO_SHARE = { upright: 0.3, unfolded: 0.52 }

/** What is shown beside or under the video. */
export interface PanelParts {
    score: ReactNode
    /** The goal list, or the goal editor. */
    list: ReactNode
    secondaryButton: ReactNode
    primaryButton: ReactNode
}

export interface ReviewLayoutProps extends PanelParts {
    aspectRatio: number
    isFullScreen: boolean
    header: ReactNode
    video: ReactNode
    controls: ReactNode
    fullScreenActions: ReactNode
}

function getVideoSize({ width, height, isUnfolded }: Layout, aspectRatio: number): ViewStyle {
    const maxShare = isUnfolded ? MAX_VIDEO_SHARE.unfolded : MAX_VIDEO_SHARE.upright
    return { height: Math.min(width / aspectRatio, height * maxShare) }
}

/**
 * Arranges the review for each window shape. `video` keeps its position in the tree in all of them,
 * so that its player survives a rotation or fold.
 */
export function ReviewLayout(props: ReviewLayoutProps): JSX.Element {
    const { aspectRatio, isFullScreen, header, video, controls, list } = props
    const styles = useStyles()
    const layout = useLayout()
    const isSideBySide = layout.isLandscape && !layout.isUnfolded
    const isVideoFlexible = isSideBySide || isFullScreen
    const score = props.score && <View style={styles.score}>{props.score}</View>

    function renderPanels(): JSX.Element {
        if (layout.isUnfolded) {
            return (
                <View style={styles.panes}>
                    <View style={styles.fill}>
                        {controls}
                        {score}
                        <View style={styles.paneButtons}>
                            {props.secondaryButton}
                            {props.primaryButton}
                        </View>
                    </View>
                    <View style={[styles.fill, styles.listPane]}>{list}</View>
                </View>
            )
        }
        return (
            <View style={[styles.fill, isSideBySide && styles.listPane]}>
                {!isSideBySide && controls}
                {score}
                {list}
                <View style={styles.bar}>
                    <BottomBar>
                        {props.secondaryButton}
                        {props.primaryButton}
                    </BottomBar>
                </View>
            </View>
        )
    }

    function renderFullScreenBar(): JSX.Element {
        const isWide = isSideBySide || layout.isUnfolded
        return (
            <ThemeContext value={DARK_THEME}>
                <View style={isWide && styles.wideFullScreenBar}>
                    <View style={isWide && styles.fill}>{controls}</View>
                    <View style={[styles.fullScreenActions, isWide && styles.fill]}>
                        {props.fullScreenActions}
                    </View>
                </View>
            </ThemeContext>
        )
    }

    return (
        <View style={[styles.fill, isSideBySide && !isFullScreen && styles.columns]}>
            {isFullScreen && <VideoBackdrop />}
            <View style={isVideoFlexible && styles.videoColumn}>
                {!isFullScreen && header}
                <View style={isVideoFlexible ? styles.fill : getVideoSize(layout, aspectRatio)}>
                    {video}
                </View>
                {isSideBySide && !isFullScreen && controls}
            </View>
            {isFullScreen ? renderFullScreenBar() : renderPanels()}
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        fill: { flex: 1 },
        columns: { flexDirection: 'row' },
        videoColumn: { flex: 1.1 },
        // With the margins of both panes, the gap makes up the hinge's gutter.
        panes: { flex: 1, flexDirection: 'row', gap: HINGE_GUTTER - 2 * SPACING.lg },
        listPane: { paddingTop: SPACING.sm },
        paneButtons: {
            marginTop: 'auto',
            gap: SPACING.sm,
            paddingHorizontal: SPACING.lg,
            paddingBottom: SPACING.sm,
        },
        score: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
        bar: { borderTopWidth: 1, borderTopColor: colors.outline },
        wideFullScreenBar: { flexDirection: 'row', alignItems: 'center', gap: HINGE_GUTTER },
        fullScreenActions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
    }),
)
