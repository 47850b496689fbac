import { useNavigation } from '@react-navigation/native';
import { PRODUCT_NAMES, supersedes } from '../../../domain/applications/model';
import { useDraft } from '../../hooks/useApplications';
import { useHome } from '../../hooks/useHome';
import { useOnline } from '../../hooks/useOnline';
import { useDevice } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../store';
import { draftStarted } from '../../store/applicationSlice';
import { selectUserId } from '../../store/sessionSlice';
import { Button } from '../ui';

const APPLY = {
  current: 'Apply for a current account',
  savings: 'Apply for savings',
  loan: 'Apply for a loan',
};

interface ProductActionProps {
  product: keyof typeof APPLY;
  /** Called once the draft is this product's, before its first step shows. */
  onDrafted(): void;
}

/** Starts an application, or opens what the customer already has. */
export function ProductAction({ product, onDrafted }: ProductActionProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const isOnline = useOnline();
  const draft = useDraft();
  const ownerId = useAppSelector(selectUserId);
  const home = useHome().data;
  const held = home?.applications.find(each => supersedes(each, { id: '', product }));

  function apply() {
    if (draft?.product !== product) {
      dispatch(
        draftStarted({
          id: device.newUuid(),
          product,
          ownerId,
          isEstablished: home?.isEstablished,
        }),
      );
    }
    onDrafted();
    navigation.navigate('Application', undefined, { pop: true });
  }

  if (!held) return <Button label={APPLY[product]} disabled={!isOnline} onPress={apply} />;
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
