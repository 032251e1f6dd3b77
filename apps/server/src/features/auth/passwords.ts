import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accented letters, so passwords are compared in NFKC.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes the same time without a `passwordHash`, so that timing reveals no usernames. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
