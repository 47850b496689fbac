import type { ComponentProps } from 'react';
import { useOverview } from './server';

export const Input = ({ label, ...input }: { label: string } & ComponentProps<'input'>) => (
  <label>
    {label}
    <input {...input} />
  </label>
);

interface SelectProps extends ComponentProps<'select'> {
  label: string;
  /** Labels by value. */
  options: Record<string, string>;
}

export const Select = ({ label, options, ...select }: SelectProps) => (
  <label>
    {label}
    <select aria-label={label} {...select}>
      {Object.entries(options).map(([value, text]) => (
        <option key={value} value={value}>
          {text}
        </option>
      ))}
    </select>
  </label>
);

/** Picks any account, under the name `accountId`. With `only`, there is nothing to pick. */
export function AccountSelect({ only, ...select }: ComponentProps<'select'> & { only?: string }) {
  const accounts = useOverview()?.accounts ?? [];
  const options = Object.fromEntries(accounts.map(({ id, name }) => [id, name]));
  if (only) return <input type="hidden" name="accountId" value={only} />;
  return <Select label="Account" name="accountId" options={options} {...select} />;
}
