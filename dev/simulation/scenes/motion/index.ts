import type { Scene } from '../../Scene';
import { elevatorRide } from './elevatorRide';
import { magnetTrack, spinningMagnet, turning } from './magnetism';
import { cycling, standingOutdoors } from './outdoors';
import { rollingTube, saladSpinner } from './rotation';
import { passingHand } from './shadows';
import { shaking } from './shaking';
import { crookedShelf, dropping, knocking, tilting, vibratingMachine } from './tabletop';

/** The first default scene with a signal supplies that input, so `shaking` must come first. */
export const MOTION_SCENES: Scene[] = [
  shaking,
  turning,
  spinningMagnet,
  magnetTrack,
  saladSpinner,
  rollingTube,
  elevatorRide,
  dropping,
  tilting,
  crookedShelf,
  vibratingMachine,
  knocking,
  passingHand,
  cycling,
  standingOutdoors,
];
