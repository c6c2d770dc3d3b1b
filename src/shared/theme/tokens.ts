export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = {
  bubbleTail: 4,
  chip: 8,
  input: 12,
  button: 14,
  card: 16,
  bubble: 18,
  tile: 20,
  sheet: 24,
  full: 999,
};

export const size = {
  touchTarget: 44,
  control: 52,
  tabBar: 64,
  /** The maximum width of a reading or form column. */
  column: 680,
  /** From this window width the app has a side rail and split views. */
  wideBreakpoint: 768,
};

export const ANIMATION_DURATION_MS = 200;
