import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'
import { Row } from '@/components/atoms/Row'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import { useLayout } from '@/hooks/useLayout'
import { usePlayerNames } from '@/hooks/usePlayerNames'
import { SPACING } from '@/theme'
import type { SetSetup } from '@/types'

export interface CaptureTeamsProps {
    teams: SetSetup['teams']
    canSwap: boolean
    onSwap: () => void
}

/** Who plays on which side, since teams often change sides between sets. */
export function CaptureTeams({ teams, canSwap, onSwap }: CaptureTeamsProps): JSX.Element {
    const { getTeamName } = usePlayerNames()
    // Unfolded, the middle of the row lies on the hinge.
    const { isUnfolded } = useLayout()
    const swapButton = (
        <IconButton
            icon="swap-horizontal"
            label="Swap sides"
            tone="link"
            isDisabled={!canSwap}
            onPress={onSwap}
        />
    )
    return (
        <Row style={styles.teams}>
            <TeamSwatch color={teams.A.color} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                {getTeamName(teams.A)}
            </AppText>
            {!isUnfolded && swapButton}
            <AppText variant="bodyStrong" numberOfLines={1} align="right" style={styles.name}>
                {getTeamName(teams.B)}
            </AppText>
            <TeamSwatch color={teams.B.color} />
            {isUnfolded && swapButton}
        </Row>
    )
}

const styles = StyleSheet.create({
    teams: { paddingHorizontal: SPACING.sm },
    name: { flex: 1 },
})
