/**
 * Matches text that a spreadsheet would evaluate, and that an export therefore prefixes with an apostrophe.
 * It also matches such text after apostrophes of its own, which makes the escaping reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
