import { useNavigation } from '@react-navigation/native'
import type { JSX, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'
import { Row } from '@/components/atoms/Row'
import { SPACING } from '@/theme'

export interface ScreenHeaderProps {
    title?: string
    /** Takes the place of the plain title. */
    titleContent?: ReactNode
    /** Actions at the trailing edge. */
    children?: ReactNode
}

/** The back button and title of a screen above the tabs. */
export function ScreenHeader({ title, titleContent, children }: ScreenHeaderProps): JSX.Element {
    const navigation = useNavigation()
    return (
        <Row gap="xs" style={styles.header}>
            <IconButton
                icon="arrow-left"
                label="Back"
                tone="accent"
                onPress={() => navigation.goBack()}
            />
            {titleContent ?? (
                <AppText
                    role={title ? 'heading' : undefined}
                    variant="title"
                    numberOfLines={1}
                    style={styles.title}
                >
                    {title}
                </AppText>
            )}
            {children}
        </Row>
    )
}

const styles = StyleSheet.create({
    header: { minHeight: 52, paddingHorizontal: SPACING.xs },
    title: { flex: 1 },
})
