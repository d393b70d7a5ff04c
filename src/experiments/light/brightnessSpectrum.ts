import { STATUS_BUFFER, TIME_BUFFER } from '../commonBuffers';
import { defineExperiment, defineFormula, type ElementSource } from '../defineExperiment';
import {
  CLIPPING_BUFFER,
  defineCameraInputs,
  OVEREXPOSED_DETAIL,
  REGION_BUFFER,
  REGION_SLIDER,
} from './cameraParts';

const ROW_GRAPH: ElementSource = {
  type: 'graph',
  label: 'Luminance across the picture',
  bindings: ['rowLuminance'],
  xUnit: '%',
  xMin: 0,
  xMax: 100,
};

function defineReferenceSliders(lineNumber: number): ElementSource[] {
  return [
    {
      type: 'slider',
      bindings: [`position${lineNumber}`],
      min: 0,
      max: 100,
      step: 0.1,
      decimals: 1,
    },
    {
      type: 'slider',
      bindings: [`wavelength${lineNumber}`],
      min: 380,
      max: 750,
      step: 1,
      decimals: 0,
    },
  ];
}

export const brightnessSpectrum = defineExperiment({
  id: 'brightness-spectrum',
  title: 'Brightness spectrum',
  category: 'Light',
  description: 'Light along one line',
  icon: 'rainbow',
  guide: {
    drawing: 'brightness-spectrum',
    setup:
      'Tape a diffraction grating over the back camera. In a dark room, look at a lamp through a narrow upright slit, and turn the phone until the colours spread along the outlined line.',
    steps: [
      'Press Play. Each peak in the graph is one colour that the lamp sends out.',
      'For wavelengths, look at a fluorescent lamp first. On the Wavelength tab, enter the positions of its blue line (436 nm) and its green line (546 nm).',
      'Change the lamp without moving the phone or the slit.',
    ],
    physics:
      'A grating with the line spacing d sends light of the wavelength λ off at an angle θ, with sin θ = λ / d. So each wavelength lands at its own position in the picture, and two known lines fix the scale to a few nanometres. A glowing wire gives a smooth band, and a gas gives sharp lines. Luminance counts green most, as your eye does, so the heights do not show the power of each colour.',
  },
  inputs: defineCameraInputs(['rowLuminance'], 10),
  buffers: [
    { id: 'rowLuminance', name: 'Luminance' },
    TIME_BUFFER,
    CLIPPING_BUFFER,
    { id: 'peakLuminance', name: 'Peak luminance' },
    { id: 'maximumPosition', name: 'Position of the maximum', unit: '%' },
    { id: 'meanLuminance', name: 'Average luminance' },
    STATUS_BUFFER,
    { id: 'peakPositionPercent', name: 'Brightest line', unit: '%' },
    { id: 'peakWavelengthNanometers', name: 'Wavelength of the brightest line', unit: 'nm' },
    { id: 'isCalibrated', name: 'Calibrated' },
    { id: 'position1', name: 'Position of line 1', unit: '%', initialValue: 0 },
    { id: 'wavelength1', name: 'Wavelength of line 1', unit: 'nm', initialValue: 436 },
    { id: 'position2', name: 'Position of line 2', unit: '%', initialValue: 0 },
    { id: 'wavelength2', name: 'Wavelength of line 2', unit: 'nm', initialValue: 546 },
    { ...REGION_BUFFER, name: 'Length of the line', initialValue: 100 },
  ],
  steps: [
    { op: 'max', inputs: ['rowLuminance'], outputs: ['peakLuminance', 'maximumPosition'] },
    { op: 'average', inputs: ['rowLuminance'], outputs: ['meanLuminance'] },
    // A line is only a few pixels wide, so any clipped pixel may be its top.
    defineFormula(
      'status',
      'peakLuminance < 1.2 * meanLuminance + 0.005 ? 3 : clipping > 0 ? 2 : 1',
    ),
    defineFormula('peakPositionPercent', 'status == 3 ? none : maximumPosition'),
    defineFormula('isCalibrated', 'position1 > 0 && position2 > 0 && position1 != position2'),
    defineFormula(
      'peakWavelengthNanometers',
      'isCalibrated ? wavelength1 + (peakPositionPercent - position1) * (wavelength2 - wavelength1) / (position2 - position1) : none',
    ),
  ],
  views: [
    {
      title: 'Spectrum',
      elements: [
        { type: 'value', bindings: ['peakPositionPercent'], decimals: 1, prominent: true },
        {
          type: 'info',
          bindings: ['status', 'peakLuminance'],
          options: ['Ready', 'Clear peak', 'Overexposed', 'No peak'],
          optionTones: ['neutral', 'good', 'warning', 'warning'],
          optionDetails: [
            'Look at a lamp through a grating and press Play.',
            'From the left edge. Its luminance is {1}.',
            OVEREXPOSED_DETAIL,
            'The line is evenly lit. Turn the phone until the colours lie on it.',
          ],
        },
        ROW_GRAPH,
        { type: 'camera' },
        REGION_SLIDER,
      ],
    },
    {
      title: 'Wavelength',
      elements: [
        {
          type: 'value',
          label: 'Brightest line',
          bindings: ['peakWavelengthNanometers'],
          decimals: 0,
          prominent: true,
        },
        {
          type: 'info',
          bindings: ['isCalibrated'],
          options: ['Not calibrated', 'Calibrated'],
          optionTones: ['neutral', 'good'],
          optionDetails: [
            'Read the positions of two known lines from the graph, and set them below.',
            'Valid as long as the phone, the grating and the slit stay where they are.',
          ],
        },
        ROW_GRAPH,
        ...defineReferenceSliders(1),
        ...defineReferenceSliders(2),
      ],
    },
  ],
});
