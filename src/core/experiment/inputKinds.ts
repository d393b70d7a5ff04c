export const INPUT_KINDS = [
  'accelerometer',
  'linearAcceleration',
  'gyroscope',
  'magnetometer',
  'pressure',
  'light',
  'proximity',
  'location',
  'microphone',
  'camera',
] as const;
export type InputKind = (typeof INPUT_KINDS)[number];

export const CAMERA_MEASURES = [
  'luma',
  'luminance',
  'hue',
  'saturation',
  'value',
  'rowLuminance',
] as const;
export type CameraMeasure = (typeof CAMERA_MEASURES)[number];

export type PermissionKind = 'microphone' | 'camera' | 'location' | 'motion';

export interface ChannelDescriptor {
  /** Key in `Input.outputs` and in `SampleBatch.channels`. */
  key: string;
  name: string;
  unit: string;
}

export interface InputKindDescriptor {
  sensorName: string;
  /** Every kind also has the time channel, `TIME_CHANNEL`. */
  channels: readonly ChannelDescriptor[];
  defaultRateHz: number;
  /** A sparse input reports only changes: silence is no failure and no step waits for it. */
  isSparse: boolean;
  permission: PermissionKind | null;
}

export const TIME_CHANNEL = 't';
/** The unit g, in m/s². */
export const STANDARD_GRAVITY = 9.80665;

function describeVectorSensor(
  sensorName: string,
  quantity: string,
  unit: string,
): InputKindDescriptor {
  return {
    sensorName,
    channels: ['x', 'y', 'z', 'magnitude'].map((key) => ({
      key,
      name: `${quantity} ${key}`,
      unit,
    })),
    defaultRateHz: 100,
    isSparse: false,
    permission: null,
  };
}

export const INPUT_KIND_DESCRIPTORS: Record<InputKind, InputKindDescriptor> = {
  accelerometer: describeVectorSensor('Accelerometer', 'Acceleration', 'm/s²'),
  linearAcceleration: describeVectorSensor('Motion sensor', 'Linear acceleration', 'm/s²'),
  gyroscope: describeVectorSensor('Gyroscope', 'Rotation rate', 'rad/s'),
  magnetometer: describeVectorSensor('Magnetometer', 'Magnetic field', 'µT'),
  pressure: {
    sensorName: 'Barometer',
    channels: [{ key: 'value', name: 'Pressure', unit: 'hPa' }],
    defaultRateHz: 5,
    isSparse: false,
    permission: 'motion',
  },
  light: {
    sensorName: 'Light sensor',
    channels: [{ key: 'value', name: 'Illuminance', unit: 'lx' }],
    defaultRateHz: 20,
    isSparse: true,
    permission: null,
  },
  proximity: {
    sensorName: 'Proximity',
    channels: [{ key: 'value', name: 'Distance', unit: 'cm' }],
    defaultRateHz: 20,
    isSparse: true,
    permission: null,
  },
  location: {
    sensorName: 'Location',
    channels: [
      { key: 'latitude', name: 'Latitude', unit: '°' },
      { key: 'longitude', name: 'Longitude', unit: '°' },
      { key: 'altitude', name: 'Altitude', unit: 'm' },
      { key: 'speed', name: 'Speed', unit: 'm/s' },
      { key: 'heading', name: 'Heading', unit: '°' },
      { key: 'accuracy', name: 'Accuracy', unit: 'm' },
    ],
    defaultRateHz: 1,
    isSparse: true,
    permission: 'location',
  },
  microphone: {
    sensorName: 'Microphone',
    channels: [{ key: 'value', name: 'Sound', unit: '' }],
    defaultRateHz: 48_000,
    isSparse: false,
    permission: 'microphone',
  },
  camera: {
    sensorName: 'Camera',
    channels: [
      { key: 'value', name: 'Camera value', unit: '' },
      { key: 'clipping', name: 'Overexposed fraction', unit: '' },
    ],
    defaultRateHz: 30,
    isSparse: false,
    permission: 'camera',
  },
};

export function isInputKind(kind: string): kind is InputKind {
  return INPUT_KINDS.some((knownKind) => knownKind === kind);
}

/** A `rateHz` of 0 stands for the default rate of the kind. */
export function getRequestedRateHz({ kind, rateHz }: { kind: InputKind; rateHz: number }): number {
  return rateHz || INPUT_KIND_DESCRIPTORS[kind].defaultRateHz;
}
