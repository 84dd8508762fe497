import type { ReactNode } from 'react';

import { ActionButton } from '../../components/actionButton';
import { Screen } from '../../components/screen';
import { ScrollColumn } from '../../components/scrollColumn';
import { useAppDispatch, useAppSelector } from '../../hook/useStore';
import { selectListings } from '../../redux/selectors';
import { openSurvey } from '../../redux/surveyThunks';
import type { ScreenProps } from '../../types/routes';

export function SurveyListScreen({ navigation }: ScreenProps<'SurveyList'>): ReactNode {
  const dispatch = useAppDispatch();
  const listings = useAppSelector(selectListings);

  function showSurvey(surveyId: string): void {
    void dispatch(openSurvey(surveyId));
    navigation.navigate('Workspace');
  }

  return (
    <Screen>
      <ScrollColumn>
        {listings.map(({ info }) => (
          <ActionButton key={info.id} label={info.name} onPress={() => showSurvey(info.id)} />
        ))}
      </ScrollColumn>
    </Screen>
  );
}
