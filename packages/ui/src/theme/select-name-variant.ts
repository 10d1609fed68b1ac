/** About two lines of the `title` size at 320 points. */
const MAX_TITLE_LENGTH = 32;

/** Returns the text variant for a name at the top of a screen. */
export function selectNameVariant(name: string): 'title' | 'heading' {
  return name.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
}
