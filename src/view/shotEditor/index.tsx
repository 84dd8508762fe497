import type { ReactNode } from 'react';

import { Header } from '../../components/header';
import { Screen } from '../../components/screen';

export function ShotEditorScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Edit shot" />
    </Screen>
  );
}
