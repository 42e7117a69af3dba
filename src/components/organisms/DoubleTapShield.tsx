import { NavigationContainerRefContext } from '@react-navigation/native'
import {
    type JSX,
    type ReactNode,
    useCallback,
    useContext,
    useEffect,
    useRef,
    useState,
} from 'react'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'
import { DoubleTapShieldContext } from '@/hooks/useDoubleTapShield'
import { INPUT_LOCK_MS } from '@/hooks/useInputLock'
import { TOUCH_TARGET } from '@/theme'

interface Position {
    left: number
    top: number
}

export interface DoubleTapShieldProps {
    children: ReactNode
}

/**
 * Keeps the second tap of a double tap from the screen or dialog that the first one has opened or
 * uncovered. Only a square around the first tap is blocked, so scrolling can start at once.
 */
export function DoubleTapShield({ children }: DoubleTapShieldProps): JSX.Element {
    const navigation = useContext(NavigationContainerRefContext)
    const lastTouch = useRef<Position | null>(null)
    const [position, setPosition] = useState<Position | null>(null)
    const raiseShield = useCallback(
        () => setPosition(lastTouch.current && { ...lastTouch.current }),
        [],
    )
    useEffect(() => navigation?.addListener('state', raiseShield), [navigation, raiseShield])
    useEffect(() => {
        if (!position) return
        const timeoutId = setTimeout(() => setPosition(null), INPUT_LOCK_MS)
        return () => clearTimeout(timeoutId)
    }, [position])

    /** Returns false, which leaves the touch to its target. */
    function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
        lastTouch.current = { left: nativeEvent.pageX, top: nativeEvent.pageY }
        return false
    }

    return (
        <View style={styles.container} onStartShouldSetResponderCapture={recordTouch}>
            <DoubleTapShieldContext value={raiseShield}>{children}</DoubleTapShieldContext>
            {position && <View collapsable={false} style={[styles.shield, position]} />}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flex: 1, overflow: 'hidden' },
    shield: {
        position: 'absolute',
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        margin: -TOUCH_TARGET / 2,
    },
})
