export const FeeDesk = () => null;
