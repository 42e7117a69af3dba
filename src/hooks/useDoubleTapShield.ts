import noop from 'lodash/noop'
import { createContext, useContext, useEffect } from 'react'

/** Blocks touches around the last one, for the interval of a double tap. */
export const DoubleTapShieldContext = createContext<() => void>(noop)

/** For a component that changes what is under the finger as it mounts and unmounts. */
export function useDoubleTapShield(): void {
    const raiseShield = useContext(DoubleTapShieldContext)
    useEffect(() => {
        raiseShield()
        return raiseShield
    }, [raiseShield])
}
