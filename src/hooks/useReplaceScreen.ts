import { StackActions, useNavigation } from '@react-navigation/native'

type SetScreenName = 'Calibration' | 'Analysis' | 'GoalReview' | 'SetReport'

/** Moves between a set's steps without adding to the history, so that Back leaves the flow. */
export function useReplaceScreen(): (name: SetScreenName, setId: string) => void {
    const navigation = useNavigation()
    return (name, setId) => navigation.dispatch(StackActions.replace(name, { setId }))
}
