import type { InputKind } from '@/core/experiment/inputKinds';

/** The icon name and the line of help of each input kind. */
export const INPUT_APPEARANCES: Record<InputKind, { icon: string; help: string }> = {
  accelerometer: { icon: 'move-3d', help: 'Acceleration, including gravity' },
  linearAcceleration: { icon: 'move', help: 'Acceleration without gravity' },
  gyroscope: { icon: 'rotate-3d', help: 'How fast the phone turns' },
  magnetometer: { icon: 'magnet', help: 'The magnetic field' },
  pressure: { icon: 'gauge', help: 'Air pressure' },
  light: { icon: 'sun', help: 'Light that falls on the screen' },
  proximity: { icon: 'scan-face', help: 'Whether something is near the screen' },
  location: { icon: 'map-pin', help: 'Position, height and speed' },
  microphone: { icon: 'mic', help: 'The sound wave' },
  camera: { icon: 'camera', help: 'Brightness or colour' },
};
