/** Largest payload, in UTF-8 bytes, that scans reliably from a watch or at arm's length. */
export const MAX_EASY_SCAN_BYTES = 450;

/** Largest payload, in UTF-8 bytes, at error correction level M. Larger payloads use level L. */
export const MAX_LEVEL_M_BYTES = 1500;

/** Largest payload, in UTF-8 bytes, that gets a code. */
export const MAX_PAYLOAD_BYTES = 2300;

/** Largest total of phone numbers, email addresses, postal addresses and URLs on one contact. */
export const MAX_CONTACT_ITEMS = 300;

/** Largest total of text, in UTF-8 bytes, on one contact. */
export const MAX_CONTACT_BYTES = 256 * 1024;
