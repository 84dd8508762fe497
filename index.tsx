import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';

import { App, type Services } from './App';
import { createSqliteRepository } from './src/db/sqliteRepository';
import { DeviceDatePicker } from './src/device/datePicker';
import { deviceFileExporter } from './src/device/fileExporter';
import { deviceFilePicker } from './src/device/filePicker';
import { deviceHaptics } from './src/device/haptics';
import { deviceSystemUi } from './src/device/systemUi';
import { deviceViewCapture } from './src/device/viewCapture';

const services: Services = {
  // The repository reopens after a failure, and must not get the cached, broken handle again.
  repository: createSqliteRepository(() =>
    openDatabaseAsync('karstline.db', { useNewConnection: true }),
  ),
  createId: randomUUID,
  device: {
    DatePicker: DeviceDatePicker,
    fileExporter: deviceFileExporter,
    filePicker: deviceFilePicker,
    haptics: deviceHaptics,
    systemUi: deviceSystemUi,
    viewCapture: deviceViewCapture,
  },
};

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
