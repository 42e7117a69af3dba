import chunk from 'lodash/chunk'
import type { JSX } from 'react'
import { SectionLabel } from '@/components/atoms/SectionLabel'
import { Notice } from '@/components/molecules/Notice'
import { Panes } from '@/components/molecules/Panes'
import { Screen } from '@/components/molecules/Screen'
import { ScreenHeader } from '@/components/molecules/ScreenHeader'
import { ScrollContent } from '@/components/molecules/ScrollContent'
import { FilmingRuleCard } from '@/components/organisms/guide/FilmingRuleCard'
import { FILMING_RULES } from '@/components/organisms/guide/filmingRules'
import { MountCard } from '@/components/organisms/guide/MountCard'
import { useLayout } from '@/hooks/useLayout'

export function FilmingGuideScreen(): JSX.Element {
    const { hasPanes } = useLayout()
    const ruleCards = FILMING_RULES.map((rule, index) => (
        <FilmingRuleCard rule={rule} ruleNumber={index + 1} />
    ))
    return (
        <Screen>
            <ScreenHeader title="Filming guide" />
            <ScrollContent isFullWidth={hasPanes}>
                <SectionLabel>Where to mount the phone</SectionLabel>
                <Panes
                    first={<MountCard cameraPosition="overhead" />}
                    second={<MountCard cameraPosition="behindGoal" />}
                />
                <SectionLabel>Before you press record</SectionLabel>
                {chunk(ruleCards, 2).map(([first, second], index) => (
                    <Panes key={index} first={first} second={second} />
                ))}
                <Notice
                    icon="movie-open-check-outline"
                    tone="accent"
                    title="Videos that work"
                    message="From 20 seconds to 2 hours long, with 30 frames per second or more, up to 4K. No sound is needed."
                />
            </ScrollContent>
        </Screen>
    )
}
