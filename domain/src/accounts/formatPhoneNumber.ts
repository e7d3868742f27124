import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Writes a Malaysian number as `012-345 6789`, and any other with its country code. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone, 'MY');
  if (!phoneNumber) return phone;
  return phoneNumber.country === 'MY' ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
