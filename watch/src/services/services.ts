import type { HttpTransport } from '@/services/http-transport';
import type { SecureStorage } from '@/services/secure-storage';
import type { Synthesizer } from '@/services/speech/synthesizer';

import type { Dictation } from './dictation';

/** Everything that an entry point passes to the watch app. */
export interface WatchServices {
  deviceName: string;
  transport: HttpTransport;
  secureStorage: SecureStorage;
  dictation: Dictation;
  synthesizer: Synthesizer;
  /** Keeps the screen on until the returned function is called. */
  keepScreenOn(): () => void;
  openAppSettings(): void;
}
