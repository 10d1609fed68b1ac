const NO_BREAK_SPACE = '\u00a0';

/** Keeps a short value, such as a date or a phone number, on one line of a sentence. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
