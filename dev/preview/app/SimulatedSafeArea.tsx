import { type ReactElement, type ReactNode, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import {
    type EdgeInsets,
    SafeAreaFrameContext,
    SafeAreaInsetsContext,
} from 'react-native-safe-area-context'

const UNFOLDED_MIN_SIDE_DP = 600

const PORTRAIT_INSETS: EdgeInsets = { top: 44, right: 0, bottom: 24, left: 0 }
const LANDSCAPE_INSETS: EdgeInsets = { top: 0, right: 44, bottom: 20, left: 44 }
const UNFOLDED_INSETS: EdgeInsets = { top: 28, right: 0, bottom: 20, left: 0 }

function getInsets(width: number, height: number): EdgeInsets {
    if (Math.min(width, height) >= UNFOLDED_MIN_SIDE_DP) {
        return UNFOLDED_INSETS
    }
    return width > height ? LANDSCAPE_INSETS : PORTRAIT_INSETS
}

interface SimulatedSafeAreaProps {
    children: ReactNode
}

/** Provides a phone's insets, and draws the system bars so that any overlap is visible. */
export function SimulatedSafeArea({ children }: SimulatedSafeAreaProps): ReactElement {
    const { width, height } = useWindowDimensions()
    const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height])
    const insets = getInsets(width, height)
    const statusBarStyle = { height: insets.top }

    return (
        <SafeAreaFrameContext value={frame}>
            <SafeAreaInsetsContext value={insets}>
                {children}
                <div className="status-bar" style={statusBarStyle} aria-hidden />
                <div className="home-indicator" />
            </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
    )
}
