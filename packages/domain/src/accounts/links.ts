import * as z from 'zod';

export const TOKEN_BYTES = 24;

/** What a one-time link is for, and how long it works. */
export const LINK_HOURS = { invite: 7 * 24, reset: 2 } as const;
export type LinkPurpose = keyof typeof LINK_HOURS;

export interface AccountLink {
  purpose: LinkPurpose;
  token: string;
}

export const linkTokenSchema = z.string().trim().toLowerCase().min(1).max(200);

// The token goes after the `#`, which a browser sends to no server or proxy.
const pathOf = ({ purpose, token }: AccountLink) => `${purpose}#${token}`;

export const webLinkTo = (publicUrl: string, link: AccountLink): string =>
  `${publicUrl}/app/${pathOf(link)}`;

export const appLinkTo = (link: AccountLink): string => `monitorfiscal://${pathOf(link)}`;

/** Reads a link that opened the app. A token that a mail program cut short is still returned. */
export function parseAccountLink(url: string): AccountLink | null {
  const match = /\/(invite|reset)\/?(?:[?#](?:.*#)?(\w*)|$)/.exec(url);
  return match && { purpose: match[1] === 'reset' ? 'reset' : 'invite', token: match[2] ?? '' };
}

const TOKEN = new RegExp(`\\b[0-9a-f]{${TOKEN_BYTES * 2}}\\b`);

/** Finds the token in a pasted code, link or whole message, even if a line break split it. */
export function findPastedToken(text: string): string | null {
  const lower = text.toLowerCase();
  return (TOKEN.exec(lower) ?? TOKEN.exec(lower.replace(/\s/g, '')))?.[0] ?? null;
}
