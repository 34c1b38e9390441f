/** Keeps a spent link, or the last person's screen, from being opened again. */
export const resetBrowserAddress = (): void => history.replaceState(null, '', '/app/');

/** A second link opened in the same tab differs only after the `#`, so the page does not reload. */
export function watchBrowserAddress(onChange: (url: string) => void): () => void {
  const listener = (event: HashChangeEvent) => onChange(event.newURL);
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}
