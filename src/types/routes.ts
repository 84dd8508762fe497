import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

/** The routes from `Workspace` on show the store's active survey. */
export type RouteParams = {
  SurveyList: undefined;
  NewSurvey: undefined;
  Settings: undefined;
  Workspace: undefined;
  SurveyInfo: undefined;
  ShotList: undefined;
  ShotEditor: { shotId: string };
  Loops: undefined;
  Statistics: undefined;
  Export: undefined;
};

export type RouteName = keyof RouteParams;
export type AppNavigation = StackNavigationProp<RouteParams>;
export type ScreenProps<Name extends RouteName> = StackScreenProps<RouteParams, Name>;
