import type { ReactNode } from 'react';

import { Header } from '../../components/header';
import { Screen } from '../../components/screen';

export function ShotListScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Shot list" hasMenu />
    </Screen>
  );
}
