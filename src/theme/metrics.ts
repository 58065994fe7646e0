export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type Spacing = keyof typeof SPACING;

export const RADIUS = { mark: 4, input: 14, card: 20, round: 999 };

export const SIZE = { chip: 40, touchTarget: 48, control: 56, roundButton: 60, row: 72 };
