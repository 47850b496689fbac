import type { IsoDate, IsoMonth } from '../../../domain/time/calendar';
import { ExportScreen } from '../../screens/statements/ExportScreen';
import { StatementScreen } from '../../screens/statements/StatementScreen';
import { StatementsScreen } from '../../screens/statements/StatementsScreen';
import type { RouteTable } from '../routeTable';

export type StatementParams = {
  Statements: undefined;
  Statement: { accountId: string; month: IsoMonth };
  Export: { accountId: string; from: IsoDate; to: IsoDate } | undefined;
};

export const statementRoutes: RouteTable<StatementParams> = {
  Statements: { screen: StatementsScreen, when: ['signedIn'] },
  Export: { screen: ExportScreen, when: ['signedIn'] },
  Statement: { screen: StatementScreen, when: ['signedIn'] },
};
