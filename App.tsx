import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { Device } from './src/device/device';
import { DeviceContext } from './src/hook/useDevice';
import type { StoreServices } from './src/redux/rootReducer';
import { createAppStore } from './src/redux/store';
import { AppShell } from './src/router/appShell';

/** Everything that the app needs from outside. Each entry point supplies its own. */
export interface Services extends StoreServices {
  device: Device;
}

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={services.device}>
          <Provider store={store}>
            <AppShell />
          </Provider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
