import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Atom from 'lucide-react-native/icons/atom';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Compass from 'lucide-react-native/icons/compass';
import Cylinder from 'lucide-react-native/icons/cylinder';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Magnet from 'lucide-react-native/icons/magnet';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Move from 'lucide-react-native/icons/move';
import Move3d from 'lucide-react-native/icons/move-3d';
import Music from 'lucide-react-native/icons/music';
import Orbit from 'lucide-react-native/icons/orbit';
import Palette from 'lucide-react-native/icons/palette';
import Pipette from 'lucide-react-native/icons/pipette';
import Radar from 'lucide-react-native/icons/radar';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Siren from 'lucide-react-native/icons/siren';
import Speaker from 'lucide-react-native/icons/speaker';
import Sun from 'lucide-react-native/icons/sun';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import Timer from 'lucide-react-native/icons/timer';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Waves from 'lucide-react-native/icons/waves';
import Zap from 'lucide-react-native/icons/zap';

/** The icons that `Experiment.icon` can name. */
export const EXPERIMENT_ICONS = new Map<string, LucideIcon>([
  ['flask-conical', FlaskConical],
  ['move-3d', Move3d],
  ['rotate-3d', Rotate3d],
  ['move', Move],
  ['magnet', Magnet],
  ['gauge', Gauge],
  ['scan-face', ScanFace],
  ['mic', Mic],
  ['sun', Sun],
  ['audio-waveform', AudioWaveform],
  ['audio-lines', AudioLines],
  ['activity', Activity],
  ['waves', Waves],
  ['orbit', Orbit],
  ['circle-dot', CircleDot],
  ['arrow-up-down', ArrowUpDown],
  ['arrow-down-to-line', ArrowDownToLine],
  ['volleyball', Volleyball],
  ['triangle-right', TriangleRight],
  ['vibrate', Vibrate],
  ['timer', Timer],
  ['hand', Hand],
  ['ruler', Ruler],
  ['radar', Radar],
  ['music', Music],
  ['volume-2', Volume2],
  ['siren', Siren],
  ['alarm-clock', AlarmClock],
  ['speaker', Speaker],
  ['camera', Camera],
  ['palette', Palette],
  ['rainbow', Rainbow],
  ['zap', Zap],
  ['lightbulb', Lightbulb],
  ['map-pin', MapPin],
  ['compass', Compass],
  ['chart-line', ChartLine],
  ['atom', Atom],
  ['sun-medium', SunMedium],
  ['pipette', Pipette],
  ['hourglass', Hourglass],
  ['cylinder', Cylinder],
]);

export function getExperimentIcon(name: string): LucideIcon {
  return EXPERIMENT_ICONS.get(name) ?? FlaskConical;
}
