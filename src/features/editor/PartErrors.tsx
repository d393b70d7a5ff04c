import type { ReactElement } from 'react';
import { getPartMessages } from '@/core/editor/checkDraft';
import type { DraftPart } from '@/core/editor/draft';
import { ErrorText } from '@/ui/ErrorText';
import { useEditor } from './EditorContext';

export function PartErrors({ part }: { part: DraftPart }): ReactElement[] {
  const { issues } = useEditor();
  return getPartMessages(issues, part).map((message) => (
    <ErrorText key={message}>{message}</ErrorText>
  ));
}
