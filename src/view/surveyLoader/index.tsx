import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/appText';
import { EmptyState } from '../../components/emptyState';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { useTheme } from '../../hook/useTheme';
import { selectIsSurveyLoaded } from '../../redux/selectors';
import { openSurvey } from '../../redux/surveyThunks';

/** Mounts `children` only while the active survey is in memory. */
export function SurveyLoader({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(selectIsSurveyLoaded) ? children : <LoadingScreen />;
}

function LoadingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const hasLoadFailed = useAppSelector((state) => state.surveys.hasLoadFailed);
  const info = useAppSelector(({ listings, surveys }) =>
    surveys.activeId === null ? undefined : listings[surveys.activeId]?.info,
  );
  return (
    <Screen>
      <Header title={info?.name ?? ''} />
      {hasLoadFailed && info ? (
        <EmptyState
          icon="alert-outline"
          tone="danger"
          title="Could not open this survey"
          message="It has not been changed. Try again, or restart Karstline."
          buttons={[{ label: 'Try again', onPress: () => dispatch(openSurvey(info.id)) }]}
        />
      ) : (
        <View style={styles.loading}>
          <ActivityIndicator size="large" color={colors.accent} />
          <AppText color="secondaryText">Opening survey…</AppText>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
});
