import { useState } from 'react';
import type { TaxYear } from '../../../domain/time/taxYear';
import { useToday } from '../../hooks/useBankTime';
import { Button, Pill, PillRow, Sheet } from '../ui';
import { type DateRange, DateRangeFields } from '../ui/DayField';

/** Older years come after the Dates pill, so that it is in view without scrolling. */
const YEARS_BEFORE_DATES = 2;

interface DatesProps {
  dates: DateRange;
  onChoose(dates: DateRange): void;
}

function DatesSheet({ dates, onChoose, onClose }: DatesProps & { onClose(): void }) {
  const today = useToday();
  const [draft, setDraft] = useState(
    dates.to && dates.to > today ? { ...dates, to: today } : dates,
  );

  function apply() {
    onChoose(draft);
    onClose();
  }

  return (
    <Sheet title="Choose dates" onClose={onClose} footer={<Button label="Apply" onPress={apply} />}>
      <DateRangeFields value={draft} latest={today} onChange={setDraft} />
    </Sheet>
  );
}

/** Chooses one of the tax `years` with a tap, or any dates in a sheet. */
export function PeriodPills({ years, dates, onChoose }: DatesProps & { years: TaxYear[] }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const chosen = years.find(({ from, to }) => from === dates.from && to === dates.to);
  const pills = years.map((year, n) => (
    <Pill
      key={year.name}
      role="radio"
      label={n === 0 ? `Tax year ${year.name}` : year.name}
      checked={year === chosen}
      onPress={() => onChoose(year)}
    />
  ));
  return (
    <>
      <PillRow role="radiogroup" label="Period">
        {pills.slice(0, YEARS_BEFORE_DATES)}
        <Pill role="radio" label="Dates" checked={!chosen} onPress={() => setIsChoosing(true)} />
        {pills.slice(YEARS_BEFORE_DATES)}
      </PillRow>
      {isChoosing && (
        <DatesSheet dates={dates} onChoose={onChoose} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
