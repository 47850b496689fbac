import * as v from 'valibot';
import { addressSchema } from '../../../domain/customers/details';
import { AddressFields } from '../../components/applications/AddressFields';
import { BusinessChangeForm } from '../../components/settings/BusinessChangeForm';
import { Section } from '../../components/ui';
import type { ScreenProps } from '../../types/navigation';

const schema = v.pipe(
  addressSchema,
  v.transform(address => ({ address })),
);

export const ChangeAddressScreen = ({ route }: ScreenProps<'ChangeAddress'>) => (
  <BusinessChangeForm
    title="Trading address"
    current={route.params.current}
    schema={schema}
    initialValues={{ street: '', town: '', postcode: '' }}
  >
    {field => (
      <Section title="New address">
        <AddressFields field={field} />
      </Section>
    )}
  </BusinessChangeForm>
);
