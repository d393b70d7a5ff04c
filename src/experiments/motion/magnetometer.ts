import { defineExperiment } from '../defineExperiment';
import { defineThreeAxisSensor } from './threeAxisSensor';
import { ACCELERATION_TIME_BUFFER, defineVectorInput } from './vectorInput';

const field = defineThreeAxisSensor('magnetometer', 'field', 'Magnetic field');
const fieldIds = ['fieldX', 'fieldY', 'fieldZ'];
const [graphView, , tableView] = field.views;
const gravity = defineVectorInput('accelerometer', 'acceleration', {
  rateHz: 25,
  timeId: 'accelerationTime',
});

export const magnetometer = defineExperiment({
  id: 'magnetometer',
  title: 'Magnetic field',
  category: 'Raw sensors',
  description: 'A 3D arrow and a compass',
  icon: 'magnet',
  guide: {
    setup:
      'Take off any case with a magnet, and keep away from steel and laptops. Wave the phone in a figure of eight so that it can calibrate.',
    steps: [
      'Press Play and turn the phone. The arrow keeps pointing the same way in the room.',
      'Open Compass to see where the top of the phone points.',
      'Bring a fridge magnet closer, and watch the field grow.',
    ],
    physics:
      'The Earth’s field is between 25 and 65 µT. It points north, and in Europe and North America also steeply into the ground. A compass needs only the level part, so the app uses gravity to take out the tilt of the phone. Magnetic north differs from north on a map by a few degrees in most places.',
  },
  inputs: [...field.inputs, gravity.input],
  buffers: [
    ...field.buffers,
    { id: 'heading', name: 'Heading', unit: '°' },
    ACCELERATION_TIME_BUFFER,
    ...gravity.buffers,
  ],
  steps: [{ op: 'heading', inputs: [...fieldIds, ...gravity.axisIds], outputs: ['heading'] }],
  views: [
    {
      title: 'Arrow',
      elements: [
        {
          type: 'value',
          label: 'Field strength',
          bindings: ['fieldMagnitude'],
          prominent: true,
          decimals: 1,
        },
        { type: 'vector', label: 'Field direction', bindings: fieldIds, decimals: 1 },
        ...graphView.elements
          .filter(({ type }) => type === 'value')
          .map((element) => ({ ...element, decimals: 1 })),
      ],
    },
    {
      title: 'Compass',
      elements: [
        {
          type: 'dial',
          dialStyle: 'compass',
          bindings: ['heading'],
          caption: 'From magnetic north, corrected for tilt.',
        },
        {
          type: 'value',
          label: 'Field strength',
          bindings: ['fieldMagnitude'],
          decimals: 1,
          caption: 'Outside 25 to 65 µT, a magnet or steel is misleading the compass.',
        },
      ],
    },
    { title: 'Graph', elements: graphView.elements.filter(({ type }) => type === 'graph') },
    { ...tableView, elements: tableView.elements.map((table) => ({ ...table, decimals: 2 })) },
  ],
});
