import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { DraftIssue } from '@/core/editor/checkDraft';
import { describePart } from '@/core/editor/describePart';
import { ErrorText } from '@/ui/ErrorText';
import { Sheet } from '@/ui/Sheet';
import { usePalette } from '@/ui/theme';
import { ChoiceRow } from './ChoiceRow';
import { useEditor } from './EditorContext';

interface IssuesSheetProps {
  issues: readonly DraftIssue[];
  onClose(): void;
}

/** Lists what keeps the draft from being saved. Each row leads to its part. */
export function IssuesSheet({ issues, onClose }: IssuesSheetProps): ReactElement {
  const palette = usePalette();
  const { draft, openPart } = useEditor();
  return (
    <Sheet title="Not saved yet" onClose={onClose}>
      {issues.map(({ part, message }, index) =>
        part ? (
          <ChoiceRow
            key={index}
            icon={TriangleAlert}
            color={palette.danger}
            title={describePart(draft, part)}
            caption={message}
            onPress={() => {
              onClose();
              openPart(part);
            }}
          />
        ) : (
          <ErrorText key={index}>{message}</ErrorText>
        ),
      )}
    </Sheet>
  );
}
