import memoize from 'lodash/memoize'
import { type Theme, useTheme } from './theme'

/** Returns a hook whose style sheet is built once for each theme. */
export function createStyleHook<Styles>(createStyles: (theme: Theme) => Styles): () => Styles {
    const getStyles = memoize(createStyles)
    return function useStyles(): Styles {
        return getStyles(useTheme())
    }
}
