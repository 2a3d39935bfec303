import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** An unsalted fast hash is enough, because a token has 256 random bits. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
