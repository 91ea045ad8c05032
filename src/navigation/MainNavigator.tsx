import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, SnackbarProvider, useIsNarrowWindow } from '../components';
import { useOverdueCount } from '../lib/api/actionItems';
import { useServices } from '../lib/services/ServicesContext';
import { RecordingBar } from '../screens/recorder/RecordingBar';
import { SyncStatus } from '../screens/sync/SyncStatus';
import { createStyles, fonts, useTheme } from '../theme';
import { AppStack } from './AppStack';
import { createLinking } from './linking';
import { ALL_ROUTES, TABS } from './tabs';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator();

export function MainNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const services = useServices();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const overdueCount = useOverdueCount();
  const [statusBarsHeight, setStatusBarsHeight] = useState(0);
  const linking = useMemo(() => createLinking(services), [services]);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, page: background, card, text, border } = colors;

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } }}
    >
      <SnackbarProvider bottomOffset={TAB_BAR_HEIGHT + statusBarsHeight}>
        <Tabs.Navigator
          screenOptions={{
            headerShown: false,
            tabBarActiveTintColor: colors.primary,
            tabBarInactiveTintColor: colors.textMuted,
            tabBarLabelPosition: 'below-icon',
            tabBarAllowFontScaling: false,
            tabBarLabelStyle: [styles.label, isNarrow && styles.narrowLabel],
            tabBarBadgeStyle: styles.badge,
            tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
          }}
          tabBar={(props) => (
            <>
              <View onLayout={({ nativeEvent }) => setStatusBarsHeight(nativeEvent.layout.height)}>
                <SyncStatus />
                <RecordingBar />
              </View>
              <BottomTabBar {...props} />
            </>
          )}
        >
          {TABS.map(({ name, icon, rootRoute }) => {
            const title = t(`common.tabs.${name}`);
            const badgeCount = (name === 'actions' && overdueCount) || undefined;
            return (
              <Tabs.Screen
                key={name}
                name={name}
                options={{
                  title,
                  tabBarBadge: badgeCount,
                  tabBarAccessibilityLabel: badgeCount
                    ? t('common.tabs.withOverdue', { title, count: badgeCount })
                    : title,
                  tabBarIcon: ({ focused }) => (
                    <Icon
                      name={focused ? icon : `${icon}-outline`}
                      size={24}
                      color={focused ? 'primary' : 'textMuted'}
                    />
                  ),
                }}
              >
                {() => <AppStack routes={ALL_ROUTES} rootRoute={rootRoute} />}
              </Tabs.Screen>
            );
          })}
        </Tabs.Navigator>
      </SnackbarProvider>
    </NavigationContainer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The navigation theme's weight would make Android fall back to the system font.
  label: {
    fontFamily: fonts.bold,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 16,
  },
  narrowLabel: { fontSize: 11 },
  badge: {
    backgroundColor: colors.danger,
    color: colors.onDanger,
    fontFamily: fonts.bold,
    fontWeight: 'normal',
  },
}));
