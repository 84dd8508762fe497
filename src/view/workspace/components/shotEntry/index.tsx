import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ShotEntryProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function ShotEntryStatus(): ReactNode {
  return null;
}

export function ShotEntryPanel({ isBesideMap }: { isBesideMap: boolean }): ReactNode {
  return <View style={isBesideMap ? { width: 360 } : { height: 290 }} />;
}
