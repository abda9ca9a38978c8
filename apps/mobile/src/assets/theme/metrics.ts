export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24 };

export type Space = keyof typeof space;

export const radius = { field: 10, card: 16, button: 16, sheet: 24, round: 999 };

export const size = { smallIcon: 16, icon: 20, barIcon: 24, avatar: 40, target: 44 };
