export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const corner = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const touch = { min: 44, roomy: 48, add: 56 } as const;

/** The widest that a screen's content gets; on a tablet it is centred. */
export const COLUMN_WIDTH = 640;

export const MOTION_MS = 160;
