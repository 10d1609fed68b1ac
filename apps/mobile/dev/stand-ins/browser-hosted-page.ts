/** Opens `url` in a new tab, and resolves when the preview's tab has the focus again. */
export function openBrowserHostedPage(url: string): Promise<void> {
  window.open(url);
  return new Promise((resolve) => window.addEventListener('focus', () => resolve(), { once: true }));
}
