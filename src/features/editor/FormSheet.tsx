import type { ReactElement, ReactNode } from 'react';
import { describePart } from '@/core/editor/describePart';
import type { DraftPart } from '@/core/editor/draft';
import { ErrorText } from '@/ui/ErrorText';
import { Sheet } from '@/ui/Sheet';
import { TextButton } from '@/ui/TextButton';
import { useEditor } from './EditorContext';
import { PartErrors } from './PartErrors';

/** Each field applies at once, so closing the sheet loses nothing. */
export function FormSheet({
  part,
  children,
}: {
  part: DraftPart;
  children: ReactNode;
}): ReactElement {
  const { draft, refusal, openPart } = useEditor();
  const closeSheet = (): void => openPart(null);
  // A formula shows its errors under its own field.
  const isFormula =
    part.type === 'step' && draft.steps.some(({ id, op }) => id === part.id && op === 'formula');
  const footer = (
    <>
      {refusal && <ErrorText>{refusal}</ErrorText>}
      {!isFormula && <PartErrors part={part} />}
      <TextButton label="Done" onPress={closeSheet} />
    </>
  );
  return (
    <Sheet title={describePart(draft, part)} onClose={closeSheet} footer={footer}>
      {children}
    </Sheet>
  );
}
