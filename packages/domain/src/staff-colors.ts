export const STAFF_COLORS = [
  '#2f6fde',
  '#c2410c',
  '#15803d',
  '#9333ea',
  '#db2777',
  '#0e7490',
  '#a16207',
  '#64748b',
] as const;

/** Returns the first colour that is not in `usedColors`, and repeats the palette when all are. */
export function selectStaffColor(usedColors: readonly string[]): string {
  const countUses = (color: string): number => usedColors.filter((usedColor) => usedColor === color).length;
  return STAFF_COLORS.reduce((leastUsed, color) => (countUses(color) < countUses(leastUsed) ? color : leastUsed));
}
