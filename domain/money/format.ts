export const withCommas = (whole: number | string) =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

/** "£1,240.00" or "−£6.50" */
export function formatPence(pence: number): string {
  const size = Math.abs(pence);
  const fraction = String(size % 100).padStart(2, '0');
  return `${pence < 0 ? '−' : ''}£${withCommas(Math.floor(size / 100))}.${fraction}`;
}

/** For prose: "£25,000", "£6.50" or "50p" */
export const formatPrice = (pence: number): string =>
  pence > 0 && pence < 100 ? `${pence}p` : formatPence(pence).replace(/\.00$/, '');

/** "+£3,180.00" or "−£48.20" */
export const formatSignedPence = (pence: number): string =>
  `${pence > 0 ? '+' : ''}${formatPence(pence)}`;
