import { detailsForPayers } from '../../../domain/accounts/bankDetails';
import { type Home, mainOpenAccount } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { cleanCode } from '../../../domain/text/clean';
import { labelledLines } from '../../../domain/text/words';
import { NotLoaded, Placeholder, Screen } from '../../components/common';
import { Button, Callout, IconButton, Row, Rows, Section, Text } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHome } from '../../hooks/useHome';
import { usePrices } from '../../hooks/usePrices';
import { useCopyText, useShareText } from '../../hooks/useSharing';

type Details = ReturnType<typeof detailsForPayers>;

const TITLE = 'Get paid';

/** These are copied without their gaps, which many payment forms refuse. */
const GROUPED = ['Sort code', 'IBAN'];

function detailsIn(home: Home): Details | null {
  const open = mainOpenAccount(home);
  return open && home.businessName ? detailsForPayers(home.businessName, open.account) : null;
}

const messageOf = (details: Details) =>
  Object.entries(details)
    .map(([heading, lines]) => `${heading}\n${labelledLines(lines)}`)
    .join('\n\n');

function AccountDetails({ details }: { details: Details }) {
  const feePence = usePrices().data?.incomingInternationalFeePence;
  const copy = useCopyText();
  const share = useShareText('Bank details');
  useAnnouncement(copy.isSuccess ? 'Copied' : null);

  function rowOf([label, value]: [string, string]) {
    const text = GROUPED.includes(label) ? cleanCode(value) : value;
    const isCopied = copy.isSuccess && copy.variables === text;
    return (
      <Row
        key={label}
        label={isCopied ? `${label} copied` : label}
        title={value}
        trailing={
          <IconButton
            icon={isCopied ? 'check' : 'content-copy'}
            label={`Copy ${label}`}
            color="green"
            onPress={() => copy.mutate(text)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {(copy.isError || share.isError) && (
            <Callout
              alert
              tone="red"
              text="That didn't work. Press and hold a detail to copy it."
            />
          )}
          <Button label="Share details" onPress={() => share.mutate(messageOf(details))} />
        </>
      }
    >
      {Object.entries(details).map(([heading, lines]) => (
        <Section key={heading} title={heading}>
          <Rows>{Object.entries(lines).map(rowOf)}</Rows>
        </Section>
      ))}
      <Text variant="small" color="secondary">
        {feePence === undefined
          ? 'Money from abroad arrives in pounds. The price list says what it costs to receive.'
          : `Money from abroad arrives in pounds, and costs ${formatPence(feePence)} to receive.`}
      </Text>
    </Screen>
  );
}

export function GetPaidScreen() {
  const reading = useHome();
  const details = reading.data && detailsIn(reading.data);
  if (details) return <AccountDetails details={details} />;
  return (
    <Screen title={TITLE}>
      {reading.data ? (
        <Placeholder
          icon="account-balance"
          title="You have no open account"
          text="Money that is sent to a closed account goes back to the payer."
        />
      ) : (
        <NotLoaded reading={reading} what="your account details" />
      )}
    </Screen>
  );
}
