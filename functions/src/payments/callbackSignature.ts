import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the value of the signature header: the lowercase hexadecimal HMAC-SHA256 of the raw body. */
export function signPaymentCallback(rawBody: Buffer | string, key: string): string {
  if (key === '') throw new Error('The payment callback key is empty; set PAYMENT_CALLBACK_KEY');
  return createHmac('sha256', key).update(rawBody).digest('hex');
}

export function isValidCallbackSignature(rawBody: Buffer, signature: string, key: string): boolean {
  const expectedBytes = Buffer.from(signPaymentCallback(rawBody, key));
  const actualBytes = Buffer.from(signature.toLowerCase());
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
