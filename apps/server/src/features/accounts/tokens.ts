import { hash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are random, so a fast hash is enough to make a stolen table useless. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');
