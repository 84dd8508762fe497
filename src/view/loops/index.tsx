import type { ReactNode } from 'react';

import { Header } from '../../components/header';
import { Screen } from '../../components/screen';

export function LoopsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Loops" hasMenu />
    </Screen>
  );
}
