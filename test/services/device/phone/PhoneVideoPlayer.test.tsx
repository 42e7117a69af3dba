import { render, screen } from '@testing-library/react-native'
import { createRef, type ReactElement, type RefObject } from 'react'
import Video, { type ReactVideoProps } from 'react-native-video'
import { PhoneVideoPlayer } from '@/services/device/phone/PhoneVideoPlayer'
import type { VideoPlayerHandle, VideoPlayerProps } from '@/services/device/videoPlayer'

jest.mock('react-native-video', () => ({
    __esModule: true,
    default: jest.fn(() => null),
}))

type NativeProps = ReactVideoProps & { ref: RefObject<object> }

function createPlayer(props: Partial<VideoPlayerProps>): ReactElement {
    return (
        <PhoneVideoPlayer
            uri="file:///a.mp4"
            isPaused
            playbackRate={1}
            onLoad={jest.fn()}
            onTimeChange={jest.fn()}
            onEnd={jest.fn()}
            onError={jest.fn()}
            {...props}
        />
    )
}

function getNativeProps(): NativeProps {
    return (Video as unknown as jest.Mock).mock.lastCall[0]
}

async function renderPlayer(props: Partial<VideoPlayerProps>): Promise<NativeProps> {
    await render(createPlayer(props))
    return getNativeProps()
}

test('a seek is passed on in seconds', async () => {
    const ref = createRef<VideoPlayerHandle>()
    const seek = jest.fn()
    const nativeProps = await renderPlayer({ ref })
    nativeProps.ref.current = { seek }

    ref.current?.seekTo(72_500)

    expect(seek).toHaveBeenCalledWith(72.5)
})

test('progress and completed seeks are reported in milliseconds', async () => {
    const onTimeChange = jest.fn()
    const nativeProps = await renderPlayer({ onTimeChange })

    nativeProps.onProgress?.({ currentTime: 1.5, playableDuration: 9, seekableDuration: 9 })
    nativeProps.onSeek?.({ currentTime: 1.5, seekTime: 4 })

    expect(onTimeChange.mock.calls).toEqual([[1_500], [4_000]])
})

test('a rate chosen during a pause is applied when playback resumes', async () => {
    await renderPlayer({ playbackRate: 0.5 })

    await screen.rerender(createPlayer({ playbackRate: 0.25 }))
    expect(getNativeProps().rate).toBe(0.5)

    await screen.rerender(createPlayer({ playbackRate: 0.25, isPaused: false }))
    expect(getNativeProps().rate).toBe(0.25)
})
