import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import Move3d from 'lucide-react-native/icons/move-3d';
import Pointer from 'lucide-react-native/icons/pointer';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Table from 'lucide-react-native/icons/table';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { checkDraft, getPartMessages } from '@/core/editor/checkDraft';
import { addElement, ELEMENT_TYPE_NAMES } from '@/core/editor/viewEdits';
import { ELEMENT_TYPES, type ElementType, isControlType } from '@/core/experiment/elementSchema';
import { ChoiceRow } from '../ChoiceRow';
import { useEditor } from '../EditorContext';

const APPEARANCES: Record<ElementType, { icon: LucideIcon; help: string }> = {
  graph: { icon: ChartLine, help: 'Data over time, or against other data' },
  value: { icon: Hash, help: 'The latest number, with its unit' },
  slider: { icon: SlidersHorizontal, help: 'Lets you set a number, such as a length' },
  dropdown: { icon: List, help: 'Lets you pick one of several numbers' },
  toggle: { icon: ToggleRight, help: 'Sets a number to 0 or 1' },
  button: { icon: Pointer, help: 'Keeps a table row, or counts presses' },
  info: { icon: Type, help: 'An instruction, or a status that changes' },
  spectrogram: { icon: AudioLines, help: 'How a spectrum changes over time' },
  vector: { icon: Move3d, help: 'Three values as a direction in space' },
  dial: { icon: Gauge, help: 'A gauge, a compass or a spirit level' },
  table: { icon: Table, help: 'Values in rows and columns' },
  camera: { icon: Camera, help: 'What the camera sees' },
};

interface ElementChoicesProps {
  viewId: string;
  onChoose(): void;
}

/** A new element opens its form only if it needs an answer, or a name for its parameter. */
export function ElementChoices({ viewId, onChoose }: ElementChoicesProps): ReactElement[] {
  const { draft, edit, openPart } = useEditor();

  function chooseType(type: ElementType): void {
    const [editedDraft, id] = addElement(draft, viewId, type);
    const part = { type: 'element', id } as const;
    const isIncomplete = getPartMessages(checkDraft(editedDraft).issues, part).length > 0;
    onChoose();
    if (edit(editedDraft) && (isIncomplete || isControlType(type))) openPart(part);
  }

  const hasCamera = draft.inputs.some(({ kind }) => kind === 'camera');
  return ELEMENT_TYPES.filter((type) => type !== 'camera' || hasCamera).map((type) => (
    <ChoiceRow
      key={type}
      icon={APPEARANCES[type].icon}
      title={ELEMENT_TYPE_NAMES[type]}
      caption={APPEARANCES[type].help}
      onPress={() => chooseType(type)}
    />
  ));
}
