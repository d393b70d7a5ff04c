import { TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula } from '../defineExperiment';
import { defineLapViews, LAP_BUFFERS, LAP_STEPS } from './lapStopwatch';
import { AXES, defineVectorInput } from './vectorInput';

const acceleration = defineVectorInput('accelerometer', 'acceleration', {
  rateHz: 200,
  timeId: 'time',
});
const vibrationIds = ['vibrationX', 'vibrationY', 'vibrationZ'];

export const motionStopwatch = defineExperiment({
  id: 'motion-stopwatch',
  title: 'Motion stopwatch',
  category: 'Mechanics',
  description: 'Time between two knocks',
  icon: 'timer',
  guide: {
    setup: 'Lay the phone on a table or a board that the events will shake.',
    steps: [
      'Press Play and knock on the table.',
      'Set the threshold above the noise and below the spikes. You can still change it afterwards.',
      'Let a ball bounce on the table, and read the time between the bounces.',
    ],
    physics:
      'A knock sends a vibration through the table. The app removes gravity from the acceleration, and notes the moment when the rest passes the threshold. It then waits until the table is quiet again, so that one knock counts once.',
  },
  inputs: [acceleration.input],
  buffers: [
    TIME_BUFFER,
    ...acceleration.buffers,
    ...vibrationIds.map((id, index) => ({ id, name: `Vibration ${AXES[index]}`, unit: 'm/s²' })),
    { id: 'vibration', name: 'Vibration', unit: 'm/s²' },
    { id: 'thresholdLevel', name: 'Threshold', unit: 'm/s²', initialValue: 1 },
    ...LAP_BUFFERS,
  ],
  steps: [
    ...vibrationIds.map((id, index) => ({
      op: 'filter',
      inputs: [acceleration.axisIds[index]],
      outputs: [id],
      params: { type: 'highPass', cutoffHz: 2 },
    })),
    defineFormula('vibration', 'hypot(hypot(vibrationX, vibrationY), vibrationZ)'),
    {
      op: 'threshold',
      inputs: ['vibration', 'thresholdLevel'],
      outputs: ['eventTime'],
      params: { hysteresis: 0.05, quietSeconds: 0.1 },
    },
    ...LAP_STEPS,
  ],
  views: defineLapViews({
    instruction: 'Press Play, then knock on the table.',
    eventName: 'knock',
    decimals: 3,
    graph: { bindings: ['time', 'vibration'], windowSeconds: 10 },
    slider: {
      min: 0.2,
      max: 20,
      step: 0.1,
      decimals: 1,
      logScale: true,
      caption: 'Above the noise, below the spikes',
    },
  }),
});
