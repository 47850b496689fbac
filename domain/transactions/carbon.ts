import type { Category } from './categories';

/**
 * Grams of CO₂e for each pound spent: means of the nearest industries' 2023 spend multipliers,
 * from Defra and the University of Leeds (Open Government Licence v3). The choice of industries
 * is model-made. Sales, payroll, tax and transfers buy nothing.
 */
export const GRAMS_PER_POUND: Record<Category, number> = {
  sales: 0,
  supplies: 595,
  travel: 689,
  utilities: 653,
  payroll: 0,
  fees: 84,
  tax: 0,
  transfers: 0,
  other: 156,
};

/** To the nearest 0.1 kg, halves up. Whole numbers throughout, so a half is exactly a half. */
export const carbonKg = (amountPence: number, gramsPerPound: number): number =>
  Math.floor((amountPence * gramsPerPound + 5000) / 10_000) / 10;

/** Only spending has a footprint. */
export const carbonOf = (entry: {
  direction: 'in' | 'out';
  amountPence: number;
  category: Category;
}): number | null =>
  entry.direction === 'out' ? carbonKg(entry.amountPence, GRAMS_PER_POUND[entry.category]) : null;

/** "1,240.5 kg" */
export const formatKg = (kg: number): string =>
  `${kg.toFixed(1).replace(/\B(?=(\d{3})+\.)/g, ',')} kg`;
