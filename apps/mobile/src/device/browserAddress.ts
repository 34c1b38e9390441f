/** A phone has no address bar. */
export function resetBrowserAddress(): void {}

export const watchBrowserAddress = (_onChange: (url: string) => void) => (): void => {};
