import type { Product } from '../../../domain/applications/model';
import type { Input } from '../../../domain/contract';
import type { CodeSent } from '../../../domain/signIn/calls';
import { ApplicationScreen } from '../../screens/applications/ApplicationScreen';
import { ApplicationStatusScreen } from '../../screens/applications/ApplicationStatusScreen';
import { ConfirmMobileScreen } from '../../screens/applications/ConfirmMobileScreen';
import { CreateSignInScreen } from '../../screens/applications/CreateSignInScreen';
import { EligibilityScreen } from '../../screens/applications/EligibilityScreen';
import { FindApplicationScreen } from '../../screens/applications/FindApplicationScreen';
import { ReturnCodeScreen } from '../../screens/applications/ReturnCodeScreen';
import { TermsScreen } from '../../screens/terms/TermsScreen';
import { TermsTextScreen } from '../../screens/terms/TermsTextScreen';
import { EVERYONE, type RouteTable } from '../routeTable';

type BeforeCode<Details> = Omit<Details, 'code' | 'deviceName'>;

export type ApplicationParams = {
  Eligibility: undefined;
  Application: { product: Product };
  ConfirmMobile: {
    sent: CodeSent;
    person: BeforeCode<Input<'confirmMobile'>>;
    next: { product: Product; step: number };
  };
  FindApplication: { email: string } | undefined;
  ReturnCode: { sent: CodeSent; details: BeforeCode<Input<'returnToApplication'>> };
  ApplicationStatus: { applicationId: string };
  CreateSignIn: undefined;
  Terms: undefined;
  TermsText: Input<'getTermsText'>;
};

export const applicationRoutes: RouteTable<ApplicationParams> = {
  Eligibility: { screen: EligibilityScreen, when: ['signedOut', 'signedIn'] },
  Application: { screen: ApplicationScreen, when: ['signedOut', 'signedIn'] },
  ConfirmMobile: { screen: ConfirmMobileScreen, when: ['signedOut'] },
  FindApplication: { screen: FindApplicationScreen, when: ['signedOut'] },
  ReturnCode: { screen: ReturnCodeScreen, when: ['signedOut'] },
  ApplicationStatus: { screen: ApplicationStatusScreen, when: ['signedIn'] },
  CreateSignIn: { screen: CreateSignInScreen, when: ['signedIn'] },
  Terms: { screen: TermsScreen, when: EVERYONE },
  TermsText: { screen: TermsTextScreen, when: EVERYONE },
};
