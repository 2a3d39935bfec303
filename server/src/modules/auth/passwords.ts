import { hash, verify } from '@node-rs/argon2';

/** Uses the library's defaults: argon2id with the parameters that OWASP recommends. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a `passwordHash`, so that timing does not reveal unknown accounts. */
export async function verifyPassword(password: string, passwordHash?: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
