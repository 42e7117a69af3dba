import type { JSX } from 'react'
import { AppText } from '@/components/atoms/AppText'
import { Row } from '@/components/atoms/Row'
import { TeamSwatch } from '@/components/atoms/TeamSwatch'
import type { TeamColor } from '@/types'
import { COLOR_LABELS } from '@/utils/labels'

export interface TeamLabelProps {
    color: TeamColor
    isMuted?: boolean
}

export function TeamLabel({ color, isMuted = false }: TeamLabelProps): JSX.Element {
    return (
        <Row gap="xs">
            <TeamSwatch color={color} />
            <AppText variant="bodyStrong" tone={isMuted ? 'muted' : 'text'}>
                {COLOR_LABELS[color]}
            </AppText>
        </Row>
    )
}
