import type { ReactNode } from 'react';

import { Header } from '../../components/header';
import { Screen } from '../../components/screen';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Settings" />
    </Screen>
  );
}
