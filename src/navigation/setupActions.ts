import {
    CommonActions,
    type NavigationAction,
    type NavigationState,
} from '@react-navigation/native'

/** Replaces New set and Capture, so that going back leads to where the user came from. */
export function replaceSetupWithCalibration(
    setId: string,
): (state: NavigationState) => NavigationAction {
    return state => {
        const routes = state.routes.filter(({ name }) => name !== 'NewSet' && name !== 'Capture')
        return CommonActions.reset({
            ...state,
            index: routes.length,
            routes: [...routes, { name: 'Calibration', params: { setId } }],
        })
    }
}

/** Removes the New set form from under Capture, once its set exists. */
export function removeSetupForm(state: NavigationState): NavigationAction {
    const routes = state.routes.filter(({ name }) => name !== 'NewSet')
    return CommonActions.reset({ ...state, index: routes.length - 1, routes })
}

/** Unlike going back, this passes the screen's leave guard. */
export function removeCurrentScreen(state: NavigationState): NavigationAction {
    const routes = state.routes.slice(0, -1)
    return CommonActions.reset({ ...state, index: routes.length - 1, routes })
}
