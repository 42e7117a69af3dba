import type { JSX } from 'react'
import { Notice } from '@/components/molecules/Notice'

export function ResultsOnlyNotice(): JSX.Element {
    return (
        <Notice
            icon="information-outline"
            tone="link"
            title="Results only"
            message="The ball was not followed in these sets, so they have no rod statistics."
        />
    )
}
