import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

/** Route names and their parameters. Each section's `routes.ts` adds its own by declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RouteParams {}

export type RouteName = keyof RouteParams;
export type StackParamList = { [Name in RouteName]: RouteParams[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParamList, Name>;
export type AppNavigation = NativeStackNavigationProp<StackParamList>;

export type RouteDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** A screen can replace its title with `navigation.setOptions({ title })`. */
    titleKey: ParseKeys;
    /** The deep link, such as 'meetings/:meetingId'. */
    path?: string;
  };
}[RouteName];
