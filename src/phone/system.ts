import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { AppStateService } from '@/core/session/ports';
import type { SystemService } from '@/services/Services';

export function createSystemService(): SystemService {
  let lockCount = 0;
  return {
    // The vibration fallback lasts 400 ms on iOS and would shake the sensors into the run.
    playHaptic: () => trigger('impactLight', { enableVibrateFallback: false }),
    keepAwake() {
      const tag = `keep-awake-${lockCount++}`;
      // Both calls reject on Android while there is no activity, and so no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => {});
      return () => void deactivateKeepAwake(tag).catch(() => {});
    },
    openSettings: () => void Linking.openSettings(),
    getDecimalSeparator: () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.'),
  };
}

/** The iOS state `inactive` (control centre, a permission dialog) counts as the foreground. */
export function createAppStateService(): AppStateService {
  return {
    isInBackground: () => AppState.currentState === 'background',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'background');
      });
      return () => subscription.remove();
    },
  };
}
