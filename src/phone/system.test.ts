import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createAppStateService, createSystemService } from './system';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: ',' }] }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it('plays a light tap without the long vibration fallback', () => {
  createSystemService().playHaptic();

  expect(trigger).toHaveBeenCalledWith('impactLight', { enableVibrateFallback: false });
});

it('releases only its own keep-awake lock', () => {
  const system = createSystemService();
  system.keepAwake();
  system.keepAwake()();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[secondTag]]);
});

it("returns the region's decimal separator", () => {
  expect(createSystemService().getDecimalSeparator()).toBe(',');
});

it('does not report the inactive state as the background', () => {
  const listener = jest.fn();
  createAppStateService().subscribe(listener);
  const [, onChange] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => onChange(state));

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
