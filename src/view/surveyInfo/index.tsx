import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { commitChange } from '../../redux/editThunks';
import { selectSettings, selectSurvey } from '../../redux/selectors';
import { createSurvey } from '../../redux/surveyThunks';
import { planEditInfo, type UnitChangeMode } from '../../survey/infoEdits';
import type { SurveyDetails } from '../../survey/types';
import type { ScreenProps } from '../../types/routes';
import { InfoForm } from './components/infoForm';
import { createFormValues, DATE_PATTERN } from './formValues';

export function NewSurveyScreen({ navigation }: ScreenProps<'NewSurvey'>): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const initialDetails: SurveyDetails = {
    name: '',
    date: format(new Date(), DATE_PATTERN),
    team: [],
    declination: 0,
    lengthUnit: settings.defaultLengthUnit,
    angleUnit: settings.defaultAngleUnit,
  };

  function saveDetails(details: SurveyDetails): void {
    dispatch(createSurvey(details));
    navigation.replace('Workspace');
  }

  return (
    <Screen>
      <Header title="New survey" />
      <InfoForm initialDetails={initialDetails} onSave={saveDetails} />
    </Screen>
  );
}

function areDetailsEqual(first: SurveyDetails, second: SurveyDetails): boolean {
  return (
    first.declination === second.declination &&
    shallowEqual(createFormValues(first), createFormValues(second))
  );
}

export function SurveyInfoScreen({ navigation }: ScreenProps<'SurveyInfo'>): ReactNode {
  const dispatch = useAppDispatch();
  const survey = useAppSelector(selectSurvey);

  function saveDetails(details: SurveyDetails, unitChangeMode: UnitChangeMode): void {
    if (!areDetailsEqual(survey.info, details)) {
      dispatch(commitChange(planEditInfo(survey, details, unitChangeMode)));
    }
    navigation.popTo('Workspace');
  }

  return (
    <Screen>
      <Header title="Survey info" hasMenu />
      <InfoForm initialDetails={survey.info} survey={survey} onSave={saveDetails} />
    </Screen>
  );
}
