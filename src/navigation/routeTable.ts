import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from '../types/navigation';

export type Standing = 'signedOut' | 'signedIn' | 'locked';

export const EVERYONE: Standing[] = ['signedOut', 'signedIn', 'locked'];

/** Each route's screen, and the sign-in states in which the route exists. */
export type RouteTable<Params> = {
  [Name in keyof Params & RouteName]: {
    screen: ComponentType<ScreenProps<Name>>;
    when: Standing[];
    isTab?: boolean;
  };
};
