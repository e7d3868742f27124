/** Digits and capital letters without the look-alikes 0, O, 1, I, L and U (which resembles V). */
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const REFERENCE_PREFIX = 'PK';
export const ORDER_REFERENCE_LENGTH = 8;

/** Turns at least six random bytes into a reference such as `PK7M4Q2X`. */
export function encodeOrderReference(bytes: Uint8Array): string {
  const characters = Array.from(
    bytes.subarray(0, ORDER_REFERENCE_LENGTH - REFERENCE_PREFIX.length),
    (byte) => REFERENCE_ALPHABET[byte % REFERENCE_ALPHABET.length],
  );
  return REFERENCE_PREFIX + characters.join('');
}

/** Reads a reference as typed or pasted, in any case and with or without its prefix. Null if it is incomplete. */
export function parseOrderReference(text: string): string | null {
  const characters = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  const reference = characters.length < ORDER_REFERENCE_LENGTH ? REFERENCE_PREFIX + characters : characters;
  return reference.length === ORDER_REFERENCE_LENGTH ? reference : null;
}
