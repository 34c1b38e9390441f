import { hash, verify } from '@node-rs/argon2';
import type { Db } from '../../database/transaction';
import { newToken } from './tokens';

// Keyboards differ in how they write "ç" and "ã"; the password is the same.
const canonical = (password: string) => password.normalize('NFKC');

/** Argon2id. It is slow on purpose, so call it outside any transaction. */
export const hashPassword = (password: string): Promise<string> => hash(canonical(password));

let decoyHash: Promise<string> | undefined;

/** Takes as long without a stored hash, so the delay does not tell who has an account. */
export async function passwordMatches(stored: string | undefined, password: string) {
  decoyHash ??= hashPassword(newToken());
  return verify(stored ?? (await decoyHash), canonical(password));
}

export async function storePassword(db: Db, memberId: string, passwordHash: string): Promise<void> {
  await db
    .insertInto('passwords')
    .values({ memberId, hash: passwordHash })
    .onConflict(conflict => conflict.column('memberId').doUpdateSet({ hash: passwordHash }))
    .execute();
}
