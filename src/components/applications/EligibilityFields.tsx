import {
  BUSINESS_TYPES,
  type BusinessType,
  type Residence,
  RESIDENCES,
} from '../../../domain/people/fields';
import { AmountField, Dropdown, RadioCards } from '../ui';
import { RESIDENCE_LABELS, TYPE_LABELS } from './applicationWords';
import type { FieldOf } from './steps/step';

const TYPES = BUSINESS_TYPES.map(value => ({ value, label: TYPE_LABELS[value] }));
const COUNTRIES = RESIDENCES.map(value => ({ value, label: RESIDENCE_LABELS[value] }));
const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const OWNERSHIP: Record<BusinessType, string> = {
  limited: 'Are you its only director and only shareholder?',
  soleTrader: 'Are you its only owner?',
};

export function EligibilityFields({ field }: { field: FieldOf }) {
  const type = field('type');
  const isSole = field('isSole');

  // The ownership question differs by type, so its answer doesn't carry across.
  function changeType(chosen: BusinessType) {
    if (chosen !== type.value) isSole.onChange(null);
    type.onChange(chosen);
  }

  return (
    <>
      <Dropdown<Residence>
        {...field('residenceCountry')}
        label="Where you live"
        options={COUNTRIES}
      />
      <RadioCards<BusinessType>
        {...type}
        label="Type of business"
        options={TYPES}
        onChange={changeType}
      />
      {type.value && (
        <RadioCards<boolean> {...isSole} label={OWNERSHIP[type.value]} options={YES_OR_NO} />
      )}
      <AmountField
        {...field('turnover')}
        label="Yearly turnover"
        hint="If you're just starting, give your best estimate."
        placeholder="0"
      />
    </>
  );
}
