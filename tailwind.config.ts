// Every token of the look. LOOK.md says what each is for.
export const colors = {
  transparent: 'transparent',
  page: '#f6f8f6',
  card: '#ffffff',
  sunken: '#f3f4f6',
  selected: '#eaf6ec',
  scrim: '#11182799',
  ink: '#111827',
  title: '#233a68',
  secondary: '#686f7d',
  label: '#547660',
  line: '#e5e7eb',
  field: '#828c9f',
  lime: '#13ec5b',
  charcoal: '#111813',
  green: '#1d7731',
  'green-pressed': '#155724',
  'green-tint': '#d4edda',
  red: '#cf2434',
  'red-pressed': '#a51d2a',
  'red-tint': '#fde8ea',
  amber: '#92400e',
  'amber-tint': '#fef3c7',
  gold: '#b98900',
  blue: '#025fe9',
  'blue-tint': '#dbeafe',
  violet: '#7c3aed',
  'violet-tint': '#f3e8ff',
  teal: '#0b7b71',
  'teal-tint': '#ccfbf1',
  orange: '#b64d05',
  'orange-tint': '#ffedd5',
} as const;

/** Size and line height, before the customer's text scale. */
const TYPE_SIZES = {
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 22],
  lg: [18, 24],
  xl: [20, 26],
  '2xl': [24, 30],
  '3xl': [32, 38],
  '4xl': [40, 46],
} as const;

/** Large type grows by no more than body text does, so that an amount still fits a small phone. */
const scaled = (size: number, scale: number) => Math.min(size * scale, Math.max(size, 18 * scale));

export const tailwindConfig = (textScale: number) => ({
  theme: {
    colors,
    fontFamily: {
      regular: ['Figtree-Regular'],
      strong: ['Figtree-SemiBold'],
      heading: ['Figtree-Bold'],
      heavy: ['Figtree-ExtraBold'],
    },
    fontSize: Object.fromEntries(
      Object.entries(TYPE_SIZES).map(([name, [size, line]]): [string, [string, string]] => {
        const grown = scaled(size, textScale);
        return [name, [`${Math.round(grown)}px`, `${Math.round((line * grown) / size)}px`]];
      }),
    ),
    borderRadius: {
      none: '0px',
      small: '8px',
      control: '12px',
      card: '16px',
      sheet: '24px',
      full: '999px',
    },
  },
});
