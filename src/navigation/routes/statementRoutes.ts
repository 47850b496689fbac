import type { RouteTable } from '../routeTable';

export type StatementParams = {
  Statements: undefined;
};

export const statementRoutes = {} as RouteTable<StatementParams>;
