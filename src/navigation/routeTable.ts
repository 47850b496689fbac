import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from '../types/navigation';

export type SignInState = 'signedOut' | 'signedIn' | 'locked';

export const EVERYONE: SignInState[] = ['signedOut', 'signedIn', 'locked'];

/** Each route's screen, and the sign-in states in which the route exists. */
export type RouteTable<Params> = {
  [Name in keyof Params & RouteName]: {
    screen: ComponentType<ScreenProps<Name>>;
    when: SignInState[];
    isTab?: boolean;
  };
};
