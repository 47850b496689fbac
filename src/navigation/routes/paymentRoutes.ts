import type { RouteTable } from '../routeTable';

export type PaymentParams = {
  Pay: undefined;
  PayAbroad: undefined;
  Payment: { paymentId: string };
};

export const paymentRoutes = {} as RouteTable<PaymentParams>;
