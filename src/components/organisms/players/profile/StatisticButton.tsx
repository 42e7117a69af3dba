import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { describeRate, STATISTIC_LABELS } from '@/components/organisms/players/profileText'
import { useToggle } from '@/hooks/useToggle'
import {
    getStatisticRate,
    type PlayerSet,
    TREND_STATISTICS,
    type TrendStatistic,
} from '@/statistics/profile'
import { TOUCH_TARGET } from '@/theme'
import { OptionSheet } from './OptionSheet'

export interface StatisticButtonProps {
    sets: readonly PlayerSet[]
    statistic: TrendStatistic
    onChange: (statistic: TrendStatistic) => void
}

function describeStatistic(sets: readonly PlayerSet[], statistic: TrendStatistic): string {
    const rate = getStatisticRate(sets, statistic)
    return rate.total === 0 ? 'No balls yet' : describeRate(rate)
}

/** The title of the trend chart, which opens the choice of statistic. */
export function StatisticButton({ sets, statistic, onChange }: StatisticButtonProps): JSX.Element {
    const picker = useToggle()
    return (
        <>
            <Touchable
                aria-label={`Trend of: ${STATISTIC_LABELS[statistic]}`}
                onPress={picker.open}
                style={styles.button}
            >
                <AppText variant="title">{STATISTIC_LABELS[statistic]}</AppText>
                <Icon name="chevron-down" tone="accent" />
            </Touchable>
            {picker.isOpen && (
                <OptionSheet
                    title="Show the trend of"
                    options={TREND_STATISTICS.map(value => ({
                        value,
                        label: STATISTIC_LABELS[value],
                        subtitle: describeStatistic(sets, value),
                    }))}
                    value={statistic}
                    onChange={onChange}
                    onClose={picker.close}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    button: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
})
