// The app reads and prints only UK mobile numbers, which all have one shape, so it doesn't carry
// the world's numbering plans. The server uses libphonenumber-js for the bank's own numbers.

// 070 and most of 076 look like mobiles, but are personal numbers and pagers.
const UK_MOBILE = /^(?:\+44|0044|44)?0?(7(?:[1-57-9]\d{8}|624\d{6}))$/;

/** A UK mobile number in E.164, however it was typed, or null if it is not one. */
export function readMobile(typed: string): string | null {
  const [, digits] = UK_MOBILE.exec(typed.replace(/[\s()./-]/g, '')) ?? [];
  return digits ? `+44${digits}` : null;
}

/** "07700 900123", from E.164 */
export const formatMobile = (mobile: string): string => mobile.replace(/^\+44(\d{4})/, '0$1 ');

/** Dialled along with the number, an extension's digits would make it a different number. */
export const withoutExtension = (number: string): string => number.replace(/ *[^\d +()-].*/, '');
