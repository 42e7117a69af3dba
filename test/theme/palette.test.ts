import { DARK_THEME, LIGHT_THEME } from '@/theme/theme'

const MIN_TEXT_CONTRAST = 4.5
const TEXT_TONES = ['text', 'muted', 'accent', 'link', 'success', 'warning', 'error'] as const

/** WCAG 2 relative luminance of a `#rrggbb` color. */
function computeLuminance(color: string): number {
    const [red, green, blue] = [1, 3, 5].map(offset => {
        const value = parseInt(color.slice(offset, offset + 2), 16) / 255
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    })
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrast(first: string, second: string): number {
    const values = [computeLuminance(first) + 0.05, computeLuminance(second) + 0.05]
    return Math.max(...values) / Math.min(...values)
}

describe.each([
    ['dark', DARK_THEME],
    ['light', LIGHT_THEME],
])('the %s theme', (_, { colors, teamColors }) => {
    test.each(TEXT_TONES)('%s is legible on every background', tone => {
        const backgrounds = [colors.background, colors.surface, colors.raised]
        const contrasts = backgrounds.map(background => computeContrast(colors[tone], background))
        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
    })

    test.each(Object.entries(teamColors))(
        'the team color %s is legible on a card',
        (_name, color) => {
            expect(computeContrast(color, colors.surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
        },
    )
})
