import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary, HeaderTitle } from '../components';
import { useServices } from '../lib/services/ServicesContext';
import { useTheme } from '../theme';
import type { RouteDefinition, RouteName, StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

interface AppStackProps {
  routes: readonly RouteDefinition[];
  rootRoute: RouteName;
}

export function AppStack({ routes, rootRoute }: AppStackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { crashReporter } = useServices();

  return (
    <Stack.Navigator
      initialRouteName={rootRoute}
      screenLayout={({ children }) => (
        <ErrorBoundary onError={crashReporter.reportError}>{children}</ErrorBoundary>
      )}
      screenOptions={({ route }) => ({
        headerStyle: { backgroundColor: colors.header },
        headerTintColor: colors.onHeader,
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTitle: ({ children }) => <HeaderTitle title={children} hasLogo={route.name === rootRoute} />,
      })}
    >
      {routes.map(({ name, component, titleKey }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{ title: t(titleKey) }}
        />
      ))}
    </Stack.Navigator>
  );
}
