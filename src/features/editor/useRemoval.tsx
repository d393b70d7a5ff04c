import { type ReactElement, useState } from 'react';
import type { Removal } from '@/core/editor/removal';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useEditor } from './EditorContext';

type RequestRemoval = (name: string, removal: Removal) => void;

/** Applies a removal, after a confirmation if something depends on it. Render the returned sheet. */
export function useRemoval(): [RequestRemoval, confirmation: ReactElement | null] {
  const { edit } = useEditor();
  const [pending, setPending] = useState<(Removal & { name: string }) | null>(null);

  function applyRemoval({ draft }: Removal): void {
    setPending(null);
    edit(draft);
  }

  function requestRemoval(name: string, removal: Removal): void {
    if (removal.dependentNames.length > 0) setPending({ ...removal, name });
    else applyRemoval(removal);
  }

  const confirmation = pending && (
    <ConfirmSheet
      title={`Delete ${pending.name}?`}
      message={[
        'It is used by:',
        ...[...new Set(pending.dependentNames)].map((name) => `•  ${name}`),
        '\nYou will need to choose other data there.',
      ].join('\n')}
      actions={[
        { label: 'Delete anyway', variant: 'destructive', onPress: () => applyRemoval(pending) },
      ]}
      onCancel={() => setPending(null)}
    />
  );
  return [requestRemoval, confirmation];
}
