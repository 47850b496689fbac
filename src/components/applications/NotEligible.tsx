import { useDevice } from '../../hooks/useRuntime';
import { Button, Callout, Sheet } from '../ui';

const BUSINESS_SUPPORT = 'https://www.gov.uk/business-finance-support';

interface NotEligibleProps {
  reasons: string[];
  onSeeProducts(): void;
  onClose(): void;
}

export function NotEligible({ reasons, onSeeProducts, onClose }: NotEligibleProps) {
  const { links } = useDevice();
  return (
    <Sheet
      title="We can't offer you this account"
      onClose={onClose}
      footer={<Button label="Check my answers" kind="outline" onPress={onClose} />}
    >
      {reasons.map(reason => (
        <Callout key={reason} alert tone="red" icon="block" text={reason} />
      ))}
      <Callout
        icon="explore"
        title="Other options"
        text="You can still apply for our savings account or loan. Other banks offer business accounts that may suit you. GOV.UK lists free advice and finance for businesses across the UK."
      />
      <Button kind="link" icon="savings" label="See savings and loan" onPress={onSeeProducts} />
      <Button
        kind="link"
        icon="open-in-new"
        label="Open GOV.UK"
        onPress={() => links.website(BUSINESS_SUPPORT)}
      />
    </Sheet>
  );
}
