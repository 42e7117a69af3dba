import type { JSX } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { type MD3Theme, ThemeProvider, useTheme } from 'react-native-paper'
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates'
import { SPACING, TYPE_SCALE } from '@/theme'
import { Sheet } from './Sheet'

const LOCALE = 'en-GB'
registerTranslation(LOCALE, enGB)

/** The month's header and six weeks. */
const CALENDAR_HEIGHT = 436

export interface DateSheetProps {
    title: string
    date: Date
    onSelect: (date: Date) => void
    onDismiss: () => void
}

/** The calendar dims the month's name, and sets the days in Paper's smallest font. */
function createCalendarTheme(theme: MD3Theme): MD3Theme {
    return {
        ...theme,
        colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
        fonts: { ...theme.fonts, bodySmall: { ...theme.fonts.bodySmall, ...TYPE_SCALE.body } },
    }
}

export function DateSheet({ title, date, onSelect, onDismiss }: DateSheetProps): JSX.Element {
    const calendarTheme = createCalendarTheme(useTheme())
    return (
        <Sheet title={title} onDismiss={onDismiss}>
            {/* React Native rejects the calendar's year list directly in a vertical scroll view. */}
            <ScrollView
                horizontal
                scrollEnabled={false}
                style={styles.frame}
                contentContainerStyle={styles.calendar}
            >
                <ThemeProvider theme={calendarTheme}>
                    <Calendar
                        mode="single"
                        locale={LOCALE}
                        date={date}
                        startWeekOnMonday
                        onChange={selection => selection.date && onSelect(selection.date)}
                    />
                </ThemeProvider>
            </ScrollView>
        </Sheet>
    )
}

const styles = StyleSheet.create({
    frame: { marginHorizontal: -SPACING.lg },
    calendar: { width: '100%', height: CALENDAR_HEIGHT },
})
