import type { JSX } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { Notice } from '@/components/molecules/Notice'
import { CardStack } from '@/components/organisms/report/CardStack'
import { ReportPage } from '@/components/organisms/report/ReportPage'
import { SetCard } from '@/components/organisms/SetCard'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import type { MatchDetail } from '@/services/data/competitions/loadMatch'
import type { MatchResult } from '@/statistics'
import { formatCount } from '@/utils/formatNumber'
import { formatTimeOfDay } from '@/utils/formatTime'
import { describeCompetition, describeSetScores } from './matchText'
import { NextSetButton } from './NextSetButton'

export interface MatchSetsPageProps {
    detail: MatchDetail
    result: MatchResult
}

export function MatchSetsPage({ detail, result }: MatchSetsPageProps): JSX.Element {
    const { match, tournament, sets } = detail
    const playerNames = usePlayerNames()
    const description = [tournament?.name, describeCompetition(match)].filter(Boolean).join(' · ')
    return (
        <>
            <ReportPage hasFloatingButton>
                <AppText tone="muted">
                    <AppText variant="bodyStrong">
                        {describeSetScores(result) ?? 'No result yet'}
                    </AppText>
                    {'\n'}
                    {description}
                </AppText>
                {result.pendingSetCount > 0 && (
                    <Notice
                        icon="timer-sand"
                        tone="accent"
                        title={`${formatCount(result.pendingSetCount, 'set')} pending`}
                        message="A set counts once you have finished its goal review."
                    />
                )}
                {result.hasMixedTeams && (
                    <Notice
                        icon="account-switch-outline"
                        title="Partners changed in this match"
                        message="Each side of a set counts for the team that most of its players started in."
                    />
                )}
                <CardStack
                    cards={sets.map((set, index) => (
                        <SetCard
                            set={set}
                            sides={result.sides[index]}
                            caption={`Set ${set.setNumber} · ${formatTimeOfDay(set.recordedAt)}`}
                            playerNames={playerNames}
                        />
                    ))}
                />
            </ReportPage>
            <NextSetButton lastSet={sets[sets.length - 1]} />
        </>
    )
}
