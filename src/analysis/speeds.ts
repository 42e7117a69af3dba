/** Below this speed a ball only rolls, or is carried or served. From it, a figure struck it. */
export const MIN_STRIKE_SPEED_MPS = 1

/** Passes and clearances stay under this forward speed. */
export const MIN_SHOT_SPEED_MPS = 4.8
