const PAYLOAD_PATTERN = /^0002\d\d[^\uD800-\uDFFF]+6304[0-9A-Fa-f]{4}$/;
const CHECKSUM_LENGTH = 4;

function encodeUtf8(text: string): number[] {
  const byteTexts = encodeURIComponent(text).match(/%..|./g) ?? [];
  return byteTexts.map((byteText) =>
    byteText.length > 1 ? Number.parseInt(byteText.slice(1), 16) : byteText.charCodeAt(0),
  );
}

/** CRC-16/CCITT-FALSE, the checksum of the EMV QR code format. */
function calculateChecksum(text: string): number {
  let checksum = 0xffff;
  for (const byte of encodeUtf8(text)) {
    checksum ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      checksum = ((checksum << 1) ^ (checksum & 0x8000 ? 0x1021 : 0)) & 0xffff;
    }
  }
  return checksum;
}

/** Detects a truncated or mistyped payload, which no banking app would scan. */
export function isValidDuitNowQrPayload(payload: string): boolean {
  if (!PAYLOAD_PATTERN.test(payload)) return false;
  const expectedChecksum = Number.parseInt(payload.slice(-CHECKSUM_LENGTH), 16);
  return calculateChecksum(payload.slice(0, -CHECKSUM_LENGTH)) === expectedChecksum;
}
