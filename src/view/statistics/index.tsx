import type { ReactNode } from 'react';

import { Header } from '../../components/header';
import { Screen } from '../../components/screen';

export function StatisticsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Statistics" hasMenu />
    </Screen>
  );
}
