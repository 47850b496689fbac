import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RouteParams } from '../navigation/routes';

export type RouteName = keyof RouteParams;

/** The routes that need no parameters. */
export type PlainRoute = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

/** A route with its parameters. */
export type Target = { [Name in RouteName]: [Name, RouteParams[Name]] }[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   This is how React Navigation learns the routes. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
