export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const RADIUS = { badge: 4, control: 12, card: 16, sheet: 24, round: 999 };

export const MIN_TOUCH_SIZE = 44;
export const TABLET_MIN_WIDTH = 700;
export const MAX_WIDTHS = { form: 480, reading: 720, page: 1180 };
