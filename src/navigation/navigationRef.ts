import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteParams } from './routes';

/** The main stack, for code that is outside it. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
