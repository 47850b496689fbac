import { CommonActions } from '@react-navigation/native';
import type { Link } from '../../domain/notices/link';
import type { Target } from '../types/navigation';
import { navigationRef } from './navigationRef';

const TARGETS: Record<Link['to'], (id: string) => Target> = {
  application: applicationId => ['ApplicationStatus', { applicationId }],
  cheque: chequeId => ['Cheque', { chequeId }],
  devices: () => ['Devices', undefined],
  closing: accountId => ['CloseAccount', { accountId }],
  fees: () => ['Fees', undefined],
  loan: loanId => ['Loan', { loanId }],
  messages: () => ['Messages', undefined],
  notices: () => ['Notices', undefined],
  payment: paymentId => ['Payment', { paymentId }],
  prices: () => ['PriceList', undefined],
  savings: () => ['Savings', undefined],
  statements: () => ['Statements', undefined],
  transaction: transactionId => ['Transaction', { transactionId }],
};

export function openLink(link: Link): void {
  const [name, params] = TARGETS[link.to]('id' in link ? link.id : '');
  navigationRef.dispatch(CommonActions.navigate(name, params));
}
