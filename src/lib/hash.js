import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { encodeUtf8 } from '@/lib/utf8';

const HASH_BYTES = 8;

/**
 * Returns the first 64 bits of the SHA-256 of `text`, in hex. Stored item keys come from this
 * function, so a change to it needs a storage migration.
 */
export function hashText(text) {
  return bytesToHex(sha256(encodeUtf8(text)).subarray(0, HASH_BYTES));
}
