import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDevice } from './useDevice';

/** While `isActive`, Android's Back calls `onBack`. The most recently activated interceptor wins. */
export function useBackInterceptor(isActive: boolean, onBack: () => void): void {
  const { systemUi } = useDevice();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () => (isActive && isFocused ? systemUi.interceptBack(() => handleBack()) : undefined),
    [isActive, isFocused, systemUi],
  );
}
