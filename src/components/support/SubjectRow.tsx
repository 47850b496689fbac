import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { SubjectCard } from '../../../domain/support/messages';
import { CASE_EMBLEM } from '../cases/CaseRow';
import { type Emblem, Row } from '../ui';

interface SubjectLook extends Emblem {
  open(
    navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>,
    id: string,
  ): void;
}

const CASE_LOOK: SubjectLook = {
  ...CASE_EMBLEM,
  open: (navigation, caseId) => navigation.navigate('Case', { caseId }),
};

const SUBJECT_LOOKS: Record<SubjectCard['kind'], SubjectLook> = {
  transaction: {
    icon: 'receipt-long',
    tone: 'blue',
    open: (navigation, transactionId) => navigation.navigate('Transaction', { transactionId }),
  },
  payment: {
    icon: 'send',
    tone: 'green',
    open: (navigation, paymentId) => navigation.navigate('Payment', { paymentId }),
  },
  cheque: {
    icon: 'photo-camera',
    tone: 'blue',
    open: (navigation, chequeId) => navigation.navigate('Cheque', { chequeId }),
  },
  complaint: CASE_LOOK,
  dispute: CASE_LOOK,
};

/** The card on a message, which opens what the message is about. */
export function SubjectRow({ card: { kind, id, title, subtitle } }: { card: SubjectCard }) {
  const navigation = useNavigation();
  const look = SUBJECT_LOOKS[kind];
  return (
    <Row
      crowded
      emblem={look}
      title={title}
      subtitle={subtitle}
      onPress={() => look.open(navigation, id)}
    />
  );
}
