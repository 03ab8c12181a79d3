export const radius = { control: 10, panel: 16, card: 20, pill: 999 } as const;

export const shadow = {
  card: '0 2px 8px rgba(22, 57, 26, 0.08)',
  floating: '0 6px 18px rgba(12, 28, 14, 0.22)',
} as const;
