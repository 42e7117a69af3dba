import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { LinkButton } from '@/components/atoms/LinkButton'
import { Notice } from '@/components/molecules/Notice'
import type { Statement } from '@/components/organisms/report/reportText'

export interface TrackingNoticeProps {
    gap: Statement
}

export function TrackingNotice({ gap }: TrackingNoticeProps): JSX.Element {
    const navigation = useNavigation()
    return (
        <Notice icon="eye-off-outline" {...gap}>
            <LinkButton
                label="Filming guide"
                icon="cellphone-screenshot"
                onPress={() => navigation.navigate('FilmingGuide')}
            />
        </Notice>
    )
}
