import type { ReactElement } from 'react';
import { findBuffer } from '@/core/editor/bufferEdits';
import type { DraftPart } from '@/core/editor/draft';
import { listElements } from '@/core/experiment/views';
import { StepForm } from './analysis/StepForm';
import { useEditor } from './EditorContext';
import { BufferFields } from './fields/BufferFields';
import { FormSheet } from './FormSheet';
import { AudioOutputForm } from './inputs/AudioOutputForm';
import { InputForm } from './inputs/InputForm';
import { ElementForm } from './views/ElementForm';

/** The form of `part`. Views and the title are edited in their tabs and have none. */
export function PartSheet({ part }: { part: DraftPart }): ReactElement | null {
  const { draft } = useEditor();

  function renderForm(): ReactElement | null | undefined {
    const isPart = ({ id }: { id: string }): boolean => id === part.id;
    const input = draft.inputs.find(isPart);
    const step = draft.steps.find(isPart);
    const element = listElements(draft).find(isPart);
    const buffer = findBuffer(draft, part.id ?? null);
    switch (part.type) {
      case 'input':
        return input && <InputForm input={input} />;
      case 'audioOutput':
        return draft.audioOutput && <AudioOutputForm audioOutput={draft.audioOutput} />;
      case 'parameter':
        return buffer && <BufferFields buffer={buffer} />;
      case 'step':
        return step && <StepForm step={step} />;
      case 'element':
        return element && <ElementForm element={element} />;
      default:
        return null;
    }
  }

  const form = renderForm();
  return form ? <FormSheet part={part}>{form}</FormSheet> : null;
}
