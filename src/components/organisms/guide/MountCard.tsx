import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { Badge } from '@/components/atoms/Badge'
import { Card } from '@/components/atoms/Card'
import { Row } from '@/components/atoms/Row'
import { CameraMountDrawing } from '@/components/drawings/CameraMountDrawing'
import type { CameraPosition } from '@/types'
import { CAMERA_POSITION_LABELS } from '@/utils/labels'
import { MOUNT_ADVICE } from './filmingRules'

export interface MountCardProps {
    cameraPosition: CameraPosition
}

export function MountCard({ cameraPosition }: MountCardProps): JSX.Element {
    const { verdict, advice } = MOUNT_ADVICE[cameraPosition]
    return (
        <Card style={styles.card}>
            <Row isSpread style={styles.header}>
                <AppText role="heading" variant="title">
                    {CAMERA_POSITION_LABELS[cameraPosition]}
                </AppText>
                <Badge label={verdict} tone={cameraPosition === 'overhead' ? 'success' : 'muted'} />
            </Row>
            <CameraMountDrawing cameraPosition={cameraPosition} height={104} />
            <AppText tone="muted">{advice}</AppText>
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 1 },
    header: { flexWrap: 'wrap' },
})
