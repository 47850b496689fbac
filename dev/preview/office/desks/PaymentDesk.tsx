export const PaymentDesk = () => null;
