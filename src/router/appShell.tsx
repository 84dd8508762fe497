import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { FONT_SOURCES } from '../assets/fonts';
import { THEMES } from '../assets/theme';
import { useAnnouncement } from '../hook/useAnnouncement';
import { useDevice } from '../hook/useDevice';
import { useAppDispatch, useAppSelector } from '../hook/useStore';
import { ThemeContext } from '../hook/useTheme';
import { openStorage, saveDraft } from '../redux/storageThunks';
import { RecoveryBoundary } from '../view/recovery';
import { StorageErrorScreen } from '../view/storageError';
import { Router } from '.';

/** Opens storage and loads fonts behind the splash, then shows the app in the stored theme. */
export function AppShell(): ReactNode {
  const dispatch = useAppDispatch();
  const { systemUi } = useDevice();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const status = useAppSelector((state) => state.storage.status);
  const nightMode = useAppSelector((state) => state.settings.nightMode);
  // The night mode is in the database. Without it, red is the one theme that is safe underground.
  const theme = THEMES[status === 'open' ? nightMode : 'red'];
  const isReady = status !== 'opening' && (areFontsLoaded || fontError !== null);
  useAnnouncement(useAppSelector((state) => state.notice?.message));
  useAnnouncement(
    useAppSelector((state) => (state.storage.hasSaveFailed ? 'Could not save' : null)),
  );

  useEffect(() => {
    void dispatch(openStorage());
    // The system may end a background app before the draft's debounce elapses.
    const subscription = AppState.addEventListener('change', () => dispatch(saveDraft()));
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!isReady) return;
    systemUi.applyAppearance(theme.colorScheme, theme.colors.background);
    systemUi.hideSplash();
  }, [isReady, systemUi, theme]);

  if (!isReady) return null;
  // The system's bars cannot be red, so red mode hides them.
  const systemBarProps = {
    hidden: theme.isRed,
    style: theme.colorScheme === 'dark' ? 'light' : 'dark',
  } as const;
  return (
    <ThemeContext value={theme}>
      <StatusBar {...systemBarProps} />
      <NavigationBar {...systemBarProps} />
      {status === 'open' ? (
        <RecoveryBoundary>
          <Router />
        </RecoveryBoundary>
      ) : (
        <StorageErrorScreen />
      )}
    </ThemeContext>
  );
}
