export const TITLE_FONT = 'Fredoka';

export const GUTTER = 16;
export const GAP = 12;
/** The least that a thumb needs. */
export const TARGET = 44;
export const RADIUS = { card: 12, group: 16, summary: 20 } as const;
/** In a wide window, forms and running text keep to a column. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
/** Lists, tables and charts go as far as this. */
export const WIDE = { maxWidth: 1232 } as const;
/** Cards stand side by side where each can be this wide. */
export const LEAST_CARD_WIDTH = 340;
export const FLOATING_TABS_HEIGHT = 80;

/** The app's signature: on the active tab, the active chip and the main button. */
export const DASHED = { borderWidth: 1.5, borderStyle: 'dashed' } as const;

export const SLIDE_MS = 200;
/** How long a progress bar takes to reach its share. */
export const FILL_MS = 500;
/** A skeleton's opacity, and how long it takes each way. */
export const PULSE = { from: 0.35, to: 0.9, ms: 700 };
