import { CaseScreen } from '../../screens/cases/CaseScreen';
import { CasesScreen } from '../../screens/cases/CasesScreen';
import { ChoosePaymentScreen } from '../../screens/cases/ChoosePaymentScreen';
import { MakeComplaintScreen } from '../../screens/cases/MakeComplaintScreen';
import { ReportProblemScreen } from '../../screens/cases/ReportProblemScreen';
import { FraudScreen, StopPaymentsScreen } from '../../screens/stops/FraudScreen';
import { LostPhoneScreen } from '../../screens/stops/LostPhoneScreen';
import { EVERYONE, type RouteTable } from '../routeTable';

export type CaseParams = {
  Fraud: undefined;
  StopPayments: undefined;
  LostPhone: undefined;
  ChoosePayment: undefined;
  ReportProblem: { transactionId: string };
  MakeComplaint: undefined;
  Cases: undefined;
  Case: { caseId: string };
};

export const caseRoutes: RouteTable<CaseParams> = {
  Fraud: { screen: FraudScreen, when: EVERYONE },
  StopPayments: { screen: StopPaymentsScreen, when: ['signedIn', 'locked'] },
  LostPhone: { screen: LostPhoneScreen, when: ['signedOut'] },
  ChoosePayment: { screen: ChoosePaymentScreen, when: ['signedIn'] },
  ReportProblem: { screen: ReportProblemScreen, when: ['signedIn'] },
  MakeComplaint: { screen: MakeComplaintScreen, when: ['signedIn'] },
  Cases: { screen: CasesScreen, when: ['signedIn'] },
  Case: { screen: CaseScreen, when: ['signedIn'] },
};
