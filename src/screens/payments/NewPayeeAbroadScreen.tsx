import { useMemo } from 'react';
import * as v from 'valibot';
import { internationalPayeeFields } from '../../../domain/payments/fields';
import type { Payee } from '../../../domain/payments/model';
import { NotLoaded, Screen } from '../../components/common';
import { OnlineAction } from '../../components/payments/OnlineAction';
import { BankCodeField, PayeeNameField } from '../../components/payments/PayeeFields';
import { WithActiveAccount } from '../../components/payments/WithActiveAccount';
import { Dropdown } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useAddInternationalPayee, useDestinations } from '../../hooks/usePayments';
import { replaceScreen } from '../../navigation/replaceScreens';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'New payee abroad';
const schema = v.object(internationalPayeeFields);

function PayeeForm({ onSaved }: { onSaved(payee: Payee): void }) {
  const reading = useDestinations();
  const add = useAddInternationalPayee();
  const form = useForm({
    schema,
    initialValues: { country: '', currency: '', name: '', account: '', bic: '' },
    onSubmit: entered => add.mutateAsync(entered, { onSuccess: onSaved }),
  });
  const { destinations, currencyNames } = reading.data ?? {};
  const countries = useMemo(
    () =>
      destinations?.map(({ country, name, otherNames }) => ({
        value: country,
        label: name,
        otherNames,
      })),
    [destinations],
  );
  const destinationIn = (country: string) => destinations?.find(each => each.country === country);
  const destination = destinationIn(form.values.country);

  function chooseCountry(country: string) {
    form.field('country').onChange(country);
    form.field('currency').onChange(destinationIn(country)?.currencies[0] ?? '');
  }

  if (!countries) {
    return (
      <Screen title={TITLE}>
        <NotLoaded reading={reading} what="the countries" />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={
        destination && (
          <OnlineAction
            label="Continue"
            error={form.error}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }
    >
      <Dropdown
        label="Country"
        hint="Where their bank is"
        options={countries}
        value={form.values.country}
        onChange={chooseCountry}
      />
      {destination && (
        <>
          <Dropdown
            {...form.field('currency')}
            label="Currency"
            options={destination.currencies.map(code => ({
              value: code,
              label: `${currencyNames?.[code]} (${code})`,
            }))}
          />
          <PayeeNameField {...form.field('name')} />
          <BankCodeField
            {...form.field('account')}
            label={destination.usesIban ? 'IBAN' : 'Account number'}
          />
          <BankCodeField {...form.field('bic')} label="SWIFT/BIC" />
        </>
      )}
    </Screen>
  );
}

export const NewPayeeAbroadScreen = ({ route }: ScreenProps<'NewPayeeAbroad'>) => (
  <WithActiveAccount title={TITLE}>
    {({ account }) => (
      <PayeeForm
        onSaved={payee => replaceScreen(route, ['PayAmount', { accountId: account.id, payee }])}
      />
    )}
  </WithActiveAccount>
);
