import type { DecimalSeparator } from '@/core/common/text';
import type { SessionServices } from '@/core/session/ports';
import type { CameraServices } from './camera';
import type { FileService } from './files';
import type { NetworkServices } from './network';
import type { StorageServices } from './storage';

export interface SystemService {
  playHaptic(): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Opens the app's page in the system settings. */
  openSettings(): void;
  /** The decimal separator of the phone's region. */
  getDecimalSeparator(): DecimalSeparator;
}

/** Everything that the app needs from its host. The entry point passes it to `registerApp`. */
export interface Services
  extends SessionServices, CameraServices, NetworkServices, StorageServices {
  files: FileService;
  system: SystemService;
}
