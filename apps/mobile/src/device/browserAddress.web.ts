/** Keeps a spent link, or the last person's screen, from being opened again. */
export const resetBrowserAddress = (): void => history.replaceState(null, '', '/app/');
