export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 8, card: 12, large: 20, pill: 999 };

export const sizes = {
  target: 44,
  childTarget: 56,
  header: 60,
  tabletMinWidth: 700,
  formMaxWidth: 480,
  contentMaxWidth: 1180,
};

export const cardShadow = { boxShadow: '0 2px 5px rgba(33, 37, 41, 0.12)' };

export const pressedStyle = { opacity: 0.7 };

export const disabledStyle = { opacity: 0.4 };
