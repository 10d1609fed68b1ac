export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const SCREEN_MARGIN = spacing.lg;
export const BORDER_RADIUS = 12;
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.2)';

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23, fontWeight: '400' },
  detail: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
} as const;
