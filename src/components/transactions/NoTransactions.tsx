import { Placeholder } from '../common';

export const NoTransactions = () => (
  <Placeholder
    icon="receipt-long"
    title="No transactions yet"
    text="Give your customers your sort code and account number, and their payments will show here."
  />
);
