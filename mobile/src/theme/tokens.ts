export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const MIN_TOUCH_TARGET_DP = 44;

/** Windows narrower than this use the phone layout. */
export const COMPACT_WIDTH_LIMIT_DP = 700;

/** The widest that a single column of rows or form fields grows. */
export const MAX_COLUMN_WIDTH_DP = 720;

export const TRANSITION_DURATION_MS = 200;
