import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type StackActionType,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '../assets/theme';
import { AppText } from '../components/appText';
import { Icon, type IconName } from '../components/icon';
import { NightModeControl } from '../components/nightModeControl';
import { SCROLL_PROPS } from '../components/scrollColumn';
import { Touchable } from '../components/touchable';
import { useAppSelector } from '../hook/useStore';
import { createStylesHook } from '../hook/useTheme';
import { selectIsSurveyLoaded, selectSurveyInfo } from '../redux/selectors';
import type { RouteName } from '../types/routes';

const MENU_ITEMS: { routeName: RouteName; label: string; icon: IconName }[] = [
  { routeName: 'Workspace', label: 'Map', icon: 'map-outline' },
  { routeName: 'SurveyInfo', label: 'Info', icon: 'information-circle-outline' },
  { routeName: 'ShotList', label: 'Shot list', icon: 'list-outline' },
  { routeName: 'Loops', label: 'Loops', icon: 'sync-outline' },
  { routeName: 'Statistics', label: 'Statistics', icon: 'stats-chart-outline' },
  { routeName: 'Export', label: 'Export', icon: 'share-outline' },
  { routeName: 'Settings', label: 'Settings', icon: 'settings-outline' },
];

/** Keeps at most one menu screen above the workspace, so that Back always leads to the map. */
function getStackAction(routeName: RouteName, currentRouteName?: string): StackActionType {
  if (routeName === 'Workspace') return StackActions.popTo(routeName);
  return currentRouteName === 'Workspace'
    ? StackActions.push(routeName)
    : StackActions.replace(routeName);
}

export function DrawerMenu({ navigation, state }: DrawerContentComponentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const surveyName = useAppSelector((root) =>
    selectIsSurveyLoaded(root) ? selectSurveyInfo(root).name : '',
  );
  const [stackRoute] = state.routes;
  const currentRouteName = getFocusedRouteNameFromRoute(stackRoute);

  function openRoute(routeName: RouteName): void {
    navigation.closeDrawer();
    if (routeName === currentRouteName) return;
    // The stack is a child of this navigator, so the action has to name it.
    const target = stackRoute.state?.key;
    navigation.dispatch({ ...getStackAction(routeName, currentRouteName), target });
  }

  const padding = {
    paddingTop: insets.top + 20,
    paddingBottom: insets.bottom + 20,
    paddingRight: insets.right + 16,
  };
  return (
    <View aria-hidden={!isOpen} style={styles.drawer}>
      <ScrollView {...SCROLL_PROPS} contentContainerStyle={[styles.content, padding]}>
        <View style={styles.titles}>
          <AppText variant="caption" color="secondaryText">
            Survey
          </AppText>
          <AppText variant="title" numberOfLines={2}>
            {surveyName}
          </AppText>
        </View>
        {MENU_ITEMS.map(({ routeName, label, icon }) => {
          const isCurrent = routeName === currentRouteName;
          const color = isCurrent ? 'textOnAccent' : 'text';
          return (
            <Touchable
              key={routeName}
              aria-label={label}
              aria-selected={isCurrent}
              onPress={() => openRoute(routeName)}
              style={[styles.item, isCurrent && styles.currentItem]}
            >
              <Icon name={icon} color={color} />
              <AppText variant="strong" color={color}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
        <View style={styles.nightMode}>
          <AppText variant="label" color="secondaryText">
            Night mode
          </AppText>
          <NightModeControl />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  drawer: { flex: 1, borderLeftWidth: 1, borderColor: colors.surfaceBorder },
  content: { flexGrow: 1, gap: 2, paddingLeft: 16 },
  titles: { paddingHorizontal: 14, paddingBottom: 14 },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  currentItem: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  nightMode: { flexGrow: 1, justifyContent: 'flex-end', gap: 6, paddingTop: 14 },
}));
