/** The Coppice mark, three shoots from one stump, as paths in a 48 by 48 box. */
export const MARK = {
  size: 48,
  stemWidth: 2.2,
  stump: 'M16.5 32h15v3.2c0 2 1.2 3.4 3.5 4.8H13c2.3-1.4 3.5-2.8 3.5-4.8z',
  stems: 'M24 32V17M20.5 32c0-4-1.3-7-4.3-10M27.5 32c0-4 1.3-7 4.3-10',
  leaves:
    'M24 6.5c4.4 3.8 4.4 9 0 12.5-4.4-3.5-4.4-8.7 0-12.5zM9 14.5c5.6.2 8.9 3.7 8.4 8.9-5.2.3-8.5-3.3-8.4-8.9zM39 14.5c-5.6.2-8.9 3.7-8.4 8.9 5.2.3 8.5-3.3 8.4-8.9z',
} as const;
