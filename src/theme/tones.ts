import type { Color } from '.';

/** A colour with the tint that it may sit on. */
export const TONES = {
  green: { color: 'green', tint: 'green-tint' },
  red: { color: 'red', tint: 'red-tint' },
  amber: { color: 'amber', tint: 'amber-tint' },
  blue: { color: 'blue', tint: 'blue-tint' },
  violet: { color: 'violet', tint: 'violet-tint' },
  teal: { color: 'teal', tint: 'teal-tint' },
  orange: { color: 'orange', tint: 'orange-tint' },
  grey: { color: 'secondary', tint: 'sunken' },
} as const satisfies Record<string, { color: Color; tint: Color }>;

export type Tone = keyof typeof TONES;
