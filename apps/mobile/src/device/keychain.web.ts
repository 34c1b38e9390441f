// A browser has no keychain. The page's content security policy keeps other scripts out.
const KEY = 'session-token';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const storeToken = async (token: string): Promise<void> => localStorage.setItem(KEY, token);

export const eraseToken = async (): Promise<void> => localStorage.removeItem(KEY);

export const hasBiometrics = async (): Promise<boolean> => false;
