import type { DatePicker } from './datePicker';
import type { FileExporter } from './fileExporter';
import type { FilePicker } from './filePicker';
import type { Haptics } from './haptics';
import type { SystemUi } from './systemUi';
import type { ViewCapture } from './viewCapture';

/** The phone features that screens use. The entry point supplies them. */
export interface Device {
  DatePicker: DatePicker;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  haptics: Haptics;
  systemUi: SystemUi;
  viewCapture: ViewCapture;
}
