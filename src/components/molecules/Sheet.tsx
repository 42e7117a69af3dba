import type { JSX, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'
import { Row } from '@/components/atoms/Row'
import { SPACING } from '@/theme'
import { Overlay } from './Overlay'

export interface SheetProps {
    title: string
    onDismiss: () => void
    /** Stays above the scrolling content, such as a search field. */
    header?: ReactNode
    /** Stays below the scrolling content, such as a Save button. */
    footer?: ReactNode
    children: ReactNode
}

/** A bottom sheet for menus, pickers and short forms. Open while it is mounted. */
export function Sheet({ title, onDismiss, header, footer, children }: SheetProps): JSX.Element {
    return (
        <Overlay label={title} placement="bottom" onDismiss={onDismiss}>
            <Row style={styles.titleRow}>
                <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                    {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={onDismiss} />
            </Row>
            {header && <View style={styles.content}>{header}</View>}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
            </ScrollView>
            {footer && <View style={styles.content}>{footer}</View>}
        </Overlay>
    )
}

const styles = StyleSheet.create({
    titleRow: { paddingTop: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
    title: { flex: 1 },
    content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
})
