import type { CodeSent } from '../../../domain/signIn/calls';
import { CodeScreen } from '../../screens/signIn/CodeScreen';
import { ForgottenPasswordScreen } from '../../screens/signIn/ForgottenPasswordScreen';
import { LockedScreen } from '../../screens/signIn/LockedScreen';
import { SignInScreen } from '../../screens/signIn/SignInScreen';
import { UnlockCodeScreen } from '../../screens/signIn/UnlockCodeScreen';
import { UnlockPasswordScreen } from '../../screens/signIn/UnlockPasswordScreen';
import { WelcomeScreen } from '../../screens/signIn/WelcomeScreen';
import type { UnlockCode } from '../../services/unlockService';
import { EVERYONE, type RouteTable } from '../routeTable';

export type SignInParams = {
  Welcome: undefined;
  SignIn: undefined;
  ForgottenPassword: { email: string } | undefined;
  Code: CodeSent;
  Locked: undefined;
  UnlockPassword: { email: string };
  UnlockCode: UnlockCode;
};

export const signInRoutes: RouteTable<SignInParams> = {
  Welcome: { screen: WelcomeScreen, when: ['signedOut'] },
  SignIn: { screen: SignInScreen, when: ['signedOut'] },
  ForgottenPassword: { screen: ForgottenPasswordScreen, when: EVERYONE },
  Code: { screen: CodeScreen, when: ['signedOut'] },
  Locked: { screen: LockedScreen, when: ['locked'] },
  UnlockPassword: { screen: UnlockPasswordScreen, when: ['locked'] },
  UnlockCode: { screen: UnlockCodeScreen, when: ['locked'] },
};
