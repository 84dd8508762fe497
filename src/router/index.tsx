import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTheme } from '../hook/useTheme';
import { DrawerMenu } from './drawerMenu';
import { ScreenStack } from './screenStack';

const Drawer = createDrawerNavigator();

/** One stack of screens, inside a right-hand drawer that only the header's menu button opens. */
export function Router(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.warning,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Drawer.Navigator
        drawerContent={(props) => <DrawerMenu {...props} />}
        screenOptions={{
          headerShown: false,
          drawerPosition: 'right',
          drawerType: 'front',
          drawerStyle: { width: 300 },
          overlayColor: colors.scrim,
          swipeEnabled: false,
        }}
      >
        <Drawer.Screen name="Screens" component={ScreenStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
