import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/appText';
import { FormSection } from '../../components/formSection';
import { Header } from '../../components/header';
import { NightModeControl } from '../../components/nightModeControl';
import { Screen } from '../../components/screen';
import { ScrollColumn } from '../../components/scrollColumn';
import { UnitsControl } from '../../components/unitsControl';
import { useDevice } from '../../hook/useDevice';
import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { selectSettings } from '../../redux/selectors';
import { settingsChanged } from '../../redux/settingsSlice';
import type { Units } from '../../survey/types';
import type { ScreenProps } from '../../types/routes';
import { ToleranceField } from './components/toleranceField';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const dispatch = useAppDispatch();
  const { systemUi } = useDevice();
  const settings = useAppSelector(selectSettings);
  const isInSurvey = navigation.getState().routes.some((route) => route.name === 'Workspace');

  function changeDefaultUnits({ lengthUnit, angleUnit }: Units): void {
    dispatch(settingsChanged({ defaultLengthUnit: lengthUnit, defaultAngleUnit: angleUnit }));
  }

  return (
    <Screen>
      <Header title="Settings" hasMenu={isInSurvey} />
      <ScrollColumn>
        <FormSection
          title="Night mode"
          description="Red protects your night vision underground. Off is for daylight."
        >
          <NightModeControl />
        </FormSection>
        <FormSection
          title="Backsights"
          description="Forward and back readings that agree this closely are averaged. Otherwise the shot gets a warning, and its forward readings are used."
        >
          <ToleranceField setting="azTol" />
          <ToleranceField setting="incTol" />
        </FormSection>
        <FormSection
          title="Loops"
          description="A loop gets a warning if it fails to close by more than this share of its length."
        >
          <ToleranceField setting="closureTolPct" />
        </FormSection>
        <FormSection
          title="Default units"
          description="New surveys start with these. Existing surveys keep their own."
        >
          <UnitsControl
            lengthUnit={settings.defaultLengthUnit}
            angleUnit={settings.defaultAngleUnit}
            onChange={changeDefaultUnits}
          />
        </FormSection>
        <AppText variant="caption" color="secondaryText" style={styles.version}>
          {`Karstline ${systemUi.appVersion}`}
        </AppText>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: 16, textAlign: 'center' } });
