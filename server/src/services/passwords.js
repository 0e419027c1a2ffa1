import bcrypt from 'bcrypt';

// Same cost and limit as the database function set_password.
const BCRYPT_COST = 10;
const MAX_PASSWORD_BYTES = 72;
const BCRYPT_HASH_LENGTH = 60;
const UNMATCHABLE_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(BCRYPT_HASH_LENGTH, '.');

/** Checks `password`. Takes equally long without a hash, so timing reveals no unknown email. */
export async function verifyPassword(password, passwordHash = UNMATCHABLE_HASH) {
  const isMatch = await bcrypt.compare(password, passwordHash);
  return isMatch && Buffer.byteLength(password) <= MAX_PASSWORD_BYTES;
}
