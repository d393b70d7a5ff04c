import { Location, LocationProfile, LocationProvider, type Position } from 'expo-location/next';
import { Platform } from 'react-native';
import type { Clock } from '@/core/common/Clock';
import type { InputDefinition } from '@/core/experiment/schema';
import type { InputContext, InputSource, PermissionService, StopInput } from '@/core/session/ports';
import type { Reading } from './Reading';
import { ReadingQueue } from './ReadingQueue';

/** Android sends no event when location services are turned off. */
const POLL_INTERVAL_SECONDS = 1;
/** The first event may be a cached position from somewhere else. */
const MAX_FIRST_FIX_AGE_SECONDS = 5;

export const locationPermission: PermissionService = {
  isGranted: async () => (await Location.getForegroundPermissions()).granted,
  // With location services off, iOS reports a denial. Proceeding lets `start` name the real cause.
  request: async () =>
    !Location.hasLocationServicesEnabled() ||
    (await Location.requestForegroundPermissions()).granted,
};

export function createLocationSource(clock: Clock): InputSource {
  return {
    // A device without a satellite receiver still gets positions from Wi-Fi.
    isAvailable: async () => true,
    async start(input, context) {
      if (Location.hasLocationServicesEnabled()) return watchPosition(clock, input, context);
      context.fail('servicesOff');
      return () => {};
    },
  };
}

function watchPosition(clock: Clock, input: InputDefinition, context: InputContext): StopInput {
  // The default provider prefers Google Play services.
  if (Platform.OS === 'android') Location.setLocationProvider(LocationProvider.Android());
  const queue = new ReadingQueue(clock, input);
  let isFirstFix = true;

  const watchHandle = Location.watchPosition({
    // Highest accuracy, once a second, and not snapped to roads.
    profile: LocationProfile.AIRBORNE,
    onPosition(position) {
      const ageSeconds = (clock.getDate().getTime() - position.timestamp) / 1000;
      const isCached = isFirstFix && ageSeconds > MAX_FIRST_FIX_AGE_SECONDS;
      isFirstFix = false;
      if (isCached) return;
      queue.push(toReading(position));
      context.deliver(queue.takeBatch());
    },
    onError: () => context.fail(Location.hasLocationServicesEnabled() ? 'failed' : 'servicesOff'),
  });
  const cancelTimer = clock.setInterval(() => {
    context.deliver(queue.takeBatch());
    if (!Location.hasLocationServicesEnabled()) context.fail('servicesOff');
  }, POLL_INTERVAL_SECONDS);

  return () => {
    cancelTimer();
    watchHandle.dispose();
  };
}

function toReading(position: Position): Reading {
  const { coordinates, mslAltitude, altitude, speed, heading, horizontalAccuracy } = position;
  return {
    timestamp: position.timestamp / 1000,
    values: [
      coordinates.latitude,
      coordinates.longitude,
      // Before Android 14 there is only the height above the WGS 84 ellipsoid.
      mslAltitude ?? altitude ?? NaN,
      speed ?? NaN,
      heading ?? NaN,
      horizontalAccuracy ?? NaN,
    ],
  };
}
