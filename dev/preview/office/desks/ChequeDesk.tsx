export const ChequeDesk = () => null;
