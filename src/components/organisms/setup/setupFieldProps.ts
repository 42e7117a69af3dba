import type { SetSetup } from '@/types'

export interface SetupFieldProps {
    setup: SetSetup
    onChange: (setup: SetSetup) => void
}

export interface ValidatedSetupFieldProps extends SetupFieldProps {
    /** Marks the slots that have no player. */
    showsErrors: boolean
}
