import type { ReactNode } from 'react';

import { Header } from '../../components/header';
import { Screen } from '../../components/screen';

export function NewSurveyScreen(): ReactNode {
  return (
    <Screen>
      <Header title="New survey" />
    </Screen>
  );
}

export function SurveyInfoScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Survey info" />
    </Screen>
  );
}
