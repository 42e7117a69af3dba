import type { JSX, ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Row } from '@/components/atoms/Row'
import { BottomBar } from '@/components/molecules/BottomBar'
import { VideoBackdrop } from '@/components/organisms/video/VideoBackdrop'
import { type Layout, useLayout } from '@/hooks/useLayout'
import { createStyleHook, DARK_THEME, HINGE_GUTTER, SPACING, ThemeContext } from '@/theme'

/** The most that the video takes of the window's height, so that the list keeps some rows. */
const MAX_VIDEO_SHARE = 0.3
/** Unfolded, the video takes all but this height: the system bars, the header and the panes. */
const UNFOLDED_RESERVED_HEIGHT = 320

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
    /** The controls take no touches. */
    isLocked: boolean
    header: ReactNode
    video: ReactNode
    controls: ReactNode
    fullScreenActions: ReactNode
}

function getVideoSize({ width, height, isUnfolded }: Layout, aspectRatio: number): ViewStyle {
    const maxHeight = isUnfolded ? height - UNFOLDED_RESERVED_HEIGHT : height * MAX_VIDEO_SHARE
    return { height: Math.min(width / aspectRatio, maxHeight) }
}

/**
 * Arranges the review for each window shape. `video` and `list` keep their positions in the tree,
 * so that the player and the scroll position survive a rotation or fold.
 */
export function ReviewLayout(props: ReviewLayoutProps): JSX.Element {
    const { aspectRatio, isFullScreen, header, video, controls, list } = props
    const styles = useStyles()
    const layout = useLayout()
    const isSideBySide = layout.isShort
    const isVideoFlexible = isSideBySide || isFullScreen
    const lockStyle = props.isLocked && styles.locked

    function renderPanel(): JSX.Element {
        const { isUnfolded } = layout
        return (
            <View
                style={[
                    styles.fill,
                    isUnfolded && styles.panes,
                    isSideBySide && styles.listPane,
                    lockStyle,
                ]}
            >
                <View style={isUnfolded && styles.fill}>
                    {!isSideBySide && controls}
                    {props.score && <View style={styles.score}>{props.score}</View>}
                    {isUnfolded && (
                        <Row gap="md" style={styles.paneButtons}>
                            <View style={styles.fill}>{props.secondaryButton}</View>
                            <View style={styles.fill}>{props.primaryButton}</View>
                        </Row>
                    )}
                </View>
                <View style={[styles.fill, isUnfolded && styles.listPane]}>{list}</View>
                {!isUnfolded && (
                    <View style={styles.bar}>
                        <BottomBar isInPane>
                            {props.secondaryButton}
                            {props.primaryButton}
                        </BottomBar>
                    </View>
                )}
            </View>
        )
    }

    function renderFullScreenBar(): JSX.Element {
        const { isWide } = layout
        return (
            <ThemeContext value={DARK_THEME}>
                <View style={[isWide && styles.wideFullScreenBar, lockStyle]}>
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
            {isFullScreen ? renderFullScreenBar() : renderPanel()}
        </View>
    )
}

const useStyles = createStyleHook(({ colors }) =>
    StyleSheet.create({
        fill: { flex: 1 },
        locked: { pointerEvents: 'none' },
        columns: { flexDirection: 'row' },
        videoColumn: { flex: 1.1 },
        // With the margins of both panes, the gap makes up the hinge's gutter.
        panes: { flexDirection: 'row', gap: HINGE_GUTTER - 2 * SPACING.lg },
        listPane: { paddingTop: SPACING.sm },
        paneButtons: {
            marginTop: 'auto',
            paddingHorizontal: SPACING.lg,
            paddingBottom: SPACING.sm,
        },
        score: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
        bar: { borderTopWidth: 1, borderTopColor: colors.outline },
        wideFullScreenBar: { flexDirection: 'row', alignItems: 'center', gap: HINGE_GUTTER },
        fullScreenActions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
    }),
)
