import type { RouteTable } from '../routeTable';

export type ApplicationParams = {
  Eligibility: undefined;
  ApplicationStatus: { applicationId: string };
};

export const applicationRoutes = {} as RouteTable<ApplicationParams>;
