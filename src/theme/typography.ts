import type { TextStyle } from 'react-native'

/** Each weight is its own family, so no style sets `fontWeight`. */
export const FONTS = {
    regular: 'Barlow-Regular',
    medium: 'Barlow-Medium',
    semiBold: 'Barlow-SemiBold',
    condensed: 'BarlowCondensed-SemiBold',
    condensedBold: 'BarlowCondensed-Bold',
} as const

export const TYPE_SCALE = {
    display: { fontFamily: FONTS.condensedBold, fontSize: 36, lineHeight: 44 },
    heading: { fontFamily: FONTS.condensed, fontSize: 28, lineHeight: 34 },
    title: { fontFamily: FONTS.condensed, fontSize: 20, lineHeight: 26 },
    figureLarge: { fontFamily: FONTS.condensedBold, fontSize: 56, lineHeight: 64 },
    figure: { fontFamily: FONTS.condensedBold, fontSize: 30, lineHeight: 36 },
    figureSmall: { fontFamily: FONTS.condensedBold, fontSize: 22, lineHeight: 26 },
    name: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
    bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
    caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
    overline: {
        fontFamily: FONTS.semiBold,
        fontSize: 13,
        lineHeight: 18,
        letterSpacing: 0.8,
        textTransform: 'uppercase',
    },
    button: {
        fontFamily: FONTS.semiBold,
        fontSize: 15,
        lineHeight: 20,
        letterSpacing: 0.7,
        textTransform: 'uppercase',
    },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof TYPE_SCALE

/** For text in a control or a narrow column, where a larger word would break in two. */
export const COMPACT_MAX_FONT_SCALE = 1.4

/** How far each variant follows the system font size. Large text is legible already. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
    display: 1.3,
    heading: 1.3,
    title: 1.6,
    figureLarge: 1.3,
    figure: 1.3,
    figureSmall: 1.6,
    name: 1.8,
    body: 2,
    bodyStrong: 2,
    caption: 2,
    captionStrong: 2,
    overline: 1.6,
    button: COMPACT_MAX_FONT_SCALE,
}
