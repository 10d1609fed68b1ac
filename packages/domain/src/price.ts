// Euros with optional thousands dots, then optionally a separator with cents or a dash.
const PRICE_PATTERN = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+(?=,))(?:[.,](?:(\d{1,2})|[-–]{1,2})?)?$/;

/** Parses euros with a decimal comma or point, such as `€ 12,50` or `30,-`. Returns `null` for other text. */
export function parsePriceCents(text: string): number | null {
  const match = PRICE_PATTERN.exec(text.trim().replace(/^€|€$/, '').trim());
  if (!match) return null;

  const [, euros = '', cents = ''] = match;
  return Number(euros.replaceAll('.', '')) * 100 + Number(cents.padEnd(2, '0'));
}
