import type { OperationDescriptor } from '../types';

const AXES = ['x', 'y', 'z'];
/** From this sine of the pitch on (60°), the top edge is too steep to indicate a direction. */
const UPRIGHT_SINE = Math.sqrt(3) / 2;

export const heading: OperationDescriptor = {
  id: 'heading',
  name: 'Compass heading',
  group: 'Arithmetic',
  help: 'Finds the direction that the phone points in, even when it is tilted.',
  details:
    'Degrees clockwise from magnetic north, from 0 up to 360. The acceleration, which must ' +
    'include gravity, defines "up". The direction is that of the top edge, or of the back of the ' +
    'phone once the top edge is raised by more than 60°. NaN if the field is vertical or either ' +
    'vector is 0.',
  inputs: [
    ...AXES.map((axis) => ({ name: `Magnetic field ${axis}`, kinds: ['stream'] as const })),
    ...AXES.map((axis) => ({ name: `Acceleration ${axis}`, kinds: ['stream'] as const })),
  ],
  outputs: [{ name: 'Heading', unit: '°' }],
  parameters: [],
  plan: () => ({
    mode: 'sample',
    outputCount: 1,
    createProcessor: () => ({
      process: ({ columns }, [result]) => computeHeadings(columns, result),
    }),
  }),
};

function computeHeadings(columns: Float64Array[], result: Float64Array): void {
  const [fieldX, fieldY, fieldZ, accelerationX, accelerationY, accelerationZ] = columns;
  for (let i = 0, count = result.length; i < count; i++) {
    const gravity = Math.hypot(accelerationX[i], accelerationY[i], accelerationZ[i]);
    const upX = accelerationX[i] / gravity;
    const upY = accelerationY[i] / gravity;
    const upZ = accelerationZ[i] / gravity;
    // east = field × up and north = up × east are horizontal and equally long.
    const eastX = fieldY[i] * upZ - fieldZ[i] * upY;
    const eastY = fieldZ[i] * upX - fieldX[i] * upZ;
    const eastZ = fieldX[i] * upY - fieldY[i] * upX;
    const northY = upZ * eastX - upX * eastZ;
    const northZ = upX * eastY - upY * eastX;

    const east = upY > UPRIGHT_SINE ? -eastZ : eastY;
    const north = upY > UPRIGHT_SINE ? -northZ : northY;
    const degrees = (Math.atan2(east, north) * 180) / Math.PI;
    result[i] = east === 0 && north === 0 ? NaN : (degrees + 360) % 360;
  }
}
