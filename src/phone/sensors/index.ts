import {
  Accelerometer,
  Barometer,
  DeviceMotion,
  Gyroscope,
  LightSensor,
  Magnetometer,
} from 'expo-sensors';
import { Platform } from 'react-native';
import type { Clock } from '@/core/common/Clock';
import { STANDARD_GRAVITY } from '@/core/experiment/inputKinds';
import type { PermissionService } from '@/core/session/ports';
import { ProximitySensor } from '../../../modules/physics-lab-device';
import type { DeviceAdapters } from '../DeviceAdapters';
import { createSensorSource } from './createSensorSource';
import { createLocationSource, locationPermission } from './location';
import type { Reading } from './Reading';

interface VectorMeasurement {
  x: number;
  y: number;
  z: number;
  timestamp: number;
}

/** The iOS barometer needs this. Barometer's own permission methods always answer "granted". */
const motionPermission: PermissionService = {
  isGranted: async () => (await DeviceMotion.getPermissionsAsync()).granted,
  request: async () => (await DeviceMotion.requestPermissionsAsync()).granted,
};

export function createSensorAdapters(clock: Clock): DeviceAdapters {
  const isIos = Platform.OS === 'ios';
  // expo-sensors reports the accelerometer in g. Face up and at rest, z is −1 on iOS, +1 on Android.
  const accelerationSign = isIos ? -1 : 1;
  return {
    inputs: {
      accelerometer: createSensorSource(clock, Accelerometer, (measurement) =>
        toVectorReading(measurement, accelerationSign * STANDARD_GRAVITY),
      ),
      linearAcceleration: createSensorSource(clock, DeviceMotion, ({ acceleration }) =>
        acceleration ? toVectorReading(acceleration, accelerationSign) : null,
      ),
      gyroscope: createSensorSource(clock, Gyroscope, toVectorReading),
      magnetometer: createSensorSource(clock, Magnetometer, toFieldReading),
      pressure: createSensorSource(clock, Barometer, ({ timestamp, pressure }) => ({
        timestamp,
        values: [pressure],
      })),
      light: createSensorSource(clock, LightSensor, ({ timestamp, illuminance }) => ({
        timestamp,
        values: [illuminance],
      })),
      proximity: createSensorSource(clock, ProximitySensor, (measurement) => ({
        timestamp: measurement.timestamp,
        values: [measurement.distanceCentimeters],
      })),
      location: createLocationSource(clock),
    },
    permissions: { location: locationPermission, ...(isIos && { motion: motionPermission }) },
  };
}

function toVectorReading({ x, y, z, timestamp }: VectorMeasurement, factor = 1): Reading {
  return { timestamp, values: [x * factor, y * factor, z * factor] };
}

/** iOS reports a field of exactly 0 until its calibration has begun, which is no measurement. */
function toFieldReading(measurement: VectorMeasurement): Reading {
  const { x, y, z, timestamp } = measurement;
  const isCalibrated = x !== 0 || y !== 0 || z !== 0;
  return isCalibrated ? toVectorReading(measurement) : { timestamp, values: [NaN, NaN, NaN] };
}
