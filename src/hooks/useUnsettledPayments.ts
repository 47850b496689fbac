export const useUnsettledPayments = (): void => undefined;
