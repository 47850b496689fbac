import type { RequestedDetail } from '../../../domain/customers/details';
import { AccessibilityScreen } from '../../screens/settings/AccessibilityScreen';
import { AskForChangeScreen } from '../../screens/settings/AskForChangeScreen';
import { BiometricsCodeScreen } from '../../screens/settings/BiometricsCodeScreen';
import { BiometricsScreen } from '../../screens/settings/BiometricsScreen';
import { ChangeAddressScreen } from '../../screens/settings/ChangeAddressScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { ChangeTurnoverScreen } from '../../screens/settings/ChangeTurnoverScreen';
import { DevicesScreen } from '../../screens/settings/DevicesScreen';
import { NotificationsScreen } from '../../screens/settings/NotificationsScreen';
import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { SecurityScreen } from '../../screens/settings/SecurityScreen';
import type { Enrolment } from '../../services/biometricService';
import { EVERYONE, type RouteTable } from '../routeTable';

export type SettingsParams = {
  Accessibility: undefined;
  Biometrics: undefined;
  BiometricsCode: Enrolment;
  ChangePassword: undefined;
  Devices: undefined;
  Notifications: undefined;
  Profile: undefined;
  Security: undefined;
  AskForChange: { detail: RequestedDetail; current: string };
  ChangeAddress: { current: string };
  ChangeTurnover: { current: string };
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Accessibility: { screen: AccessibilityScreen, when: EVERYONE },
  Biometrics: { screen: BiometricsScreen, when: ['signedIn'] },
  BiometricsCode: { screen: BiometricsCodeScreen, when: ['signedIn'] },
  ChangePassword: { screen: ChangePasswordScreen, when: ['signedIn'] },
  Devices: { screen: DevicesScreen, when: ['signedIn'] },
  Notifications: { screen: NotificationsScreen, when: ['signedIn'] },
  Profile: { screen: ProfileScreen, when: ['signedIn'] },
  Security: { screen: SecurityScreen, when: ['signedIn'] },
  AskForChange: { screen: AskForChangeScreen, when: ['signedIn'] },
  ChangeAddress: { screen: ChangeAddressScreen, when: ['signedIn'] },
  ChangeTurnover: { screen: ChangeTurnoverScreen, when: ['signedIn'] },
};
