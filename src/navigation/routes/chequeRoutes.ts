import { ChequePhotoScreen } from '../../screens/cheques/ChequePhotoScreen';
import { ChequeScreen } from '../../screens/cheques/ChequeScreen';
import { ChequesScreen } from '../../screens/cheques/ChequesScreen';
import { DepositChequeScreen } from '../../screens/cheques/DepositChequeScreen';
import type { Side } from '../../store/chequeSlice';
import type { RouteTable } from '../routeTable';

export type ChequeParams = {
  Cheques: undefined;
  DepositCheque: undefined;
  ChequePhoto: { side: Side };
  Cheque: { chequeId: string };
};

export const chequeRoutes: RouteTable<ChequeParams> = {
  Cheques: { screen: ChequesScreen, when: ['signedIn'] },
  DepositCheque: { screen: DepositChequeScreen, when: ['signedIn'] },
  ChequePhoto: { screen: ChequePhotoScreen, when: ['signedIn'] },
  Cheque: { screen: ChequeScreen, when: ['signedIn'] },
};
