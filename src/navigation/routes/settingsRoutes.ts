import { AccessibilityScreen } from '../../screens/settings/AccessibilityScreen';
import { EVERYONE, type RouteTable } from '../routeTable';

export type SettingsParams = {
  Accessibility: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Accessibility: { screen: AccessibilityScreen, when: EVERYONE },
};
