import { hash, randomBytes } from 'node:crypto';

/** Returns an opaque token of 256 random bits. */
export const generateToken = () => randomBytes(32).toString('base64url');

/** Returns the SHA-256 digest under which a token or key is stored. */
export const computeSha256 = (text) => hash('sha256', text, 'buffer');
