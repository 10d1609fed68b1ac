import { darkColors, lightColors, type Colors } from '@salon/ui/theme/colors';

/** The server does not know the visitor's theme. With variables, the first paint already has the right one. */
export const variableColors = Object.fromEntries(
  Object.keys(lightColors).map((name) => [name, `var(--${name})`]),
) as Colors;

export const GLOBAL_CSS = `
  :root { color-scheme: light dark; ${declareVariables(lightColors)} }
  @media (prefers-color-scheme: dark) { :root { ${declareVariables(darkColors)} } }
  body {
    background: var(--background);
    hyphens: auto; hyphenate-limit-chars: 12 6 6;
    -webkit-hyphens: auto; -webkit-hyphenate-limit-before: 6; -webkit-hyphenate-limit-after: 6;
  }
  :focus-visible { outline: 2px solid var(--primary); box-shadow: inset 0 0 0 4px var(--surface); }
  :where(:focus-visible) { outline-offset: -2px; }
  input:focus-visible { box-shadow: none; }
  [tabindex='-1']:focus-visible { outline: none; box-shadow: none; }
  .sticky-footer {
    position: sticky; bottom: 0; margin: 0 -16px -12px; padding: 12px 16px;
    border-top: 1px solid var(--separator); background: var(--background);
  }
  html:has(.sticky-footer) { scroll-padding-bottom: 160px; }
  @media (hover: hover) { a:hover, button:enabled:hover { opacity: 0.9; } }
`;

/**
 * React sends a large Suspense boundary, which every route has, as a hidden element that a script moves into position
 * up to 300 ms later. Showing that element puts the content in the first paint, also without JavaScript. If the app
 * starts before that move, it renders the content itself, and the element would be a duplicate.
 */
export const STREAMED_CONTENT_CSS = `
  div[hidden][id^='S:'] { display: block; }
  #root:has(main) ~ div[hidden] { display: none; }
`;

function declareVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}
