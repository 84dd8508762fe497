import type { ReactNode } from 'react';

import { Header } from '../../components/header';
import { Screen } from '../../components/screen';

export function ExportScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Export" hasMenu />
    </Screen>
  );
}
