import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { SubjectCard } from '../../../domain/support/messages';
import { type Emblem, Row } from '../ui';

interface SubjectLook extends Emblem {
  open(
    navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>,
    id: string,
  ): void;
}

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
  complaint: {
    icon: 'flag',
    tone: 'violet',
    open: (navigation, complaintId) => navigation.navigate('Complaint', { complaintId }),
  },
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
