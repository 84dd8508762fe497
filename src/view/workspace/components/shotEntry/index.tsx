import { createContext, type ReactNode, use, useState } from 'react';

import { ShotForm } from '../../../../components/shotForm';
import { ShotFormStatus } from '../../../../components/shotForm/shotFormStatus';
import { type ShotFormState, useShotForm } from '../../../../components/shotForm/useShotForm';
import { useAppSelector, useAppStore } from '../../../../hook/useStore';
import { selectDraft, selectNetwork } from '../../../../redux/selectors';
import { checkBacksight, checkConnection, type DraftCheck } from '../../../../survey/draftChecks';
import { createEntrySource } from './entrySource';
import { RecentShots } from './recentShots';

interface ShotEntry {
  form: ShotFormState;
  checks: readonly DraftCheck[];
}

const FIRST_SHOT_GUIDE: DraftCheck = {
  level: 'info',
  message: 'First shot: type the length, azimuth and inclination with Next between them, then Add.',
};

const ShotEntryContext = createContext<ShotEntry | null>(null);

function useShotEntry(): ShotEntry {
  const entry = use(ShotEntryContext);
  if (!entry) throw new Error('useShotEntry was called outside ShotEntryProvider');
  return entry;
}

/** Renders on every key press. Of its `children`, only the status and the panel do too. */
export function ShotEntryProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  const draft = useAppSelector(selectDraft);
  const network = useAppSelector(selectNetwork);
  const closureTolPct = useAppSelector((state) => state.settings.closureTolPct);
  const [source] = useState(() => createEntrySource(store));
  const form = useShotForm(draft, source);

  const checks = [
    checkConnection(draft, network, closureTolPct),
    checkBacksight(draft, network.options),
  ].filter((check) => check !== null);
  if (checks.length === 0 && network.stations.length === 0) checks.push(FIRST_SHOT_GUIDE);

  return <ShotEntryContext value={{ form, checks }}>{children}</ShotEntryContext>;
}

export function ShotEntryStatus(): ReactNode {
  return <ShotFormStatus {...useShotEntry()} />;
}

export function ShotEntryPanel({ isBesideMap }: { isBesideMap: boolean }): ReactNode {
  return (
    <ShotForm {...useShotEntry()} submitLabel="Add" isSidePanel={isBesideMap}>
      <RecentShots />
    </ShotForm>
  );
}
