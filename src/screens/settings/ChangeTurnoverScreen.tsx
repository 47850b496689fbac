import * as v from 'valibot';
import { pence, typedPounds } from '../../../domain/core/fields';
import { BusinessChangeForm } from '../../components/settings/BusinessChangeForm';
import { AmountField } from '../../components/ui';
import type { ScreenProps } from '../../types/navigation';

const schema = v.object({ turnoverPence: v.pipe(typedPounds, pence) });

export const ChangeTurnoverScreen = ({ route }: ScreenProps<'ChangeTurnover'>) => (
  <BusinessChangeForm
    title="Yearly turnover"
    current={route.params.current}
    schema={schema}
    initialValues={{ turnoverPence: '' }}
  >
    {field => (
      <AmountField
        {...field('turnoverPence')}
        label="New yearly turnover"
        hint="Your sales over a year, before costs. An estimate is fine."
        placeholder="0"
      />
    )}
  </BusinessChangeForm>
);
