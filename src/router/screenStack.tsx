import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import { useTheme } from '../hook/useTheme';
import type { RouteParams } from '../types/routes';
import { ExportScreen } from '../view/export';
import { LoopsScreen } from '../view/loops';
import { SettingsScreen } from '../view/settings';
import { ShotEditorScreen } from '../view/shotEditor';
import { ShotListScreen } from '../view/shotList';
import { StatisticsScreen } from '../view/statistics';
import { NewSurveyScreen, SurveyInfoScreen } from '../view/surveyInfo';
import { SurveyListScreen } from '../view/surveyList';
import { SurveyLoader } from '../view/surveyLoader';
import { WorkspaceScreen } from '../view/workspace';

const Stack = createStackNavigator<RouteParams>();

export function ScreenStack(): ReactNode {
  const { isRed } = useTheme();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        autoHideHomeIndicator: isRed,
        // The rows of a detached FlashList can measure 0 pt, which makes it mount all of them.
        detachPreviousScreen: false,
      }}
    >
      <Stack.Screen name="SurveyList" component={SurveyListScreen} />
      <Stack.Screen name="NewSurvey" component={NewSurveyScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Group screenLayout={({ children }) => <SurveyLoader>{children}</SurveyLoader>}>
        {/* The iOS back swipe would take pans and strokes that start at the map's left edge. */}
        <Stack.Screen
          name="Workspace"
          component={WorkspaceScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="SurveyInfo" component={SurveyInfoScreen} />
        <Stack.Screen name="ShotList" component={ShotListScreen} />
        <Stack.Screen name="ShotEditor" component={ShotEditorScreen} />
        <Stack.Screen name="Loops" component={LoopsScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
