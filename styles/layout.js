export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  section: 32,
  page: 48,
};

export const radii = { small: 8, control: 12, card: 18, hero: 22, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  floatingButton: 56,
  iconCircle: 40,
  marker: 28,
  illustration: 80,
  largeIcon: 24,
  icon: 22,
  smallIcon: 18,
  badgeIcon: 14,
  progressBar: 6,
  selectionBorder: 2,
};

export const shadows = {
  card: { boxShadow: '0 1px 6px rgba(18, 48, 59, 0.09)' },
  floating: { boxShadow: '0 6px 16px rgba(8, 60, 90, 0.3)' },
};

export const opacities = { pressed: 0.65, disabled: 0.45 };

export const durationsMs = { standard: 220, slow: 320 };
