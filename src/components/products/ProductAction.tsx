import { useNavigation } from '@react-navigation/native';
import { type Product, PRODUCT_NAMES, supersedes } from '../../../domain/applications/model';
import { useOpenDraft } from '../../hooks/useApplications';
import { useHome } from '../../hooks/useHome';
import { useOnline } from '../../hooks/useOnline';
import { Button } from '../ui';

const APPLY = {
  current: 'Apply for a current account',
  savings: 'Apply for savings',
  loan: 'Apply for a loan',
};

interface ProductActionProps {
  product: Product;
  /** Called once the product has a draft, before its first step shows. */
  onDrafted?(product: Product): void;
}

/** Starts an application, or opens what the customer already has. */
export function ProductAction({ product, onDrafted }: ProductActionProps) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const draft = useOpenDraft(product);
  const home = useHome().data;
  const held = home?.applications.find(each => supersedes(each, { id: '', product }));

  function apply() {
    draft.open();
    onDrafted?.(product);
    navigation.navigate('Application', { product }, { pop: true });
  }

  if (!held)
    return (
      <Button
        label={APPLY[product]}
        busy={isOnline && draft.isLoading}
        disabled={!isOnline}
        onPress={apply}
      />
    );
  if (held.status !== 'approved') {
    return (
      <Button
        kind="outline"
        label={`See your ${PRODUCT_NAMES[product]} application`}
        onPress={() => navigation.navigate('ApplicationStatus', { applicationId: held.id })}
      />
    );
  }
  return (
    <Button
      kind="outline"
      label={`See your ${product}`}
      onPress={() =>
        product === 'loan'
          ? navigation.navigate('Loan', { loanId: held.id })
          : navigation.navigate('Savings')
      }
    />
  );
}
