export const RECORDING_HAS_DONE_SET = [
    'ALTER TABLE recordings ADD has_done_set integer DEFAULT false NOT NULL',
]
