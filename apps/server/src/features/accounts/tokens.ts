import { hash, randomBytes } from 'node:crypto';
import { TOKEN_BYTES } from '@monitor-fiscal/domain/accounts';

/** Hexadecimal, so that no mail or chat program takes part of it for punctuation. */
export const newToken = (): string => randomBytes(TOKEN_BYTES).toString('hex');

/** Tokens are random, so a fast hash is enough to make a stolen table useless. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');
