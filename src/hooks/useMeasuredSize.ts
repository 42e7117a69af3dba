import { useCallback, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

export interface Size {
    width: number
    height: number
}

/** Returns a view's size, which is 0 × 0 before its first layout, and its `onLayout` prop. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size>({ width: 0, height: 0 })
    const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        setSize({ width: layout.width, height: layout.height })
    }, [])
    return [size, handleLayout]
}
