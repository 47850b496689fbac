import { AccessibilityScreen } from '../../screens/settings/AccessibilityScreen';
import { BiometricsCodeScreen } from '../../screens/settings/BiometricsCodeScreen';
import { BiometricsScreen } from '../../screens/settings/BiometricsScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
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
};
