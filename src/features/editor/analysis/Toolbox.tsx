import { Fragment, type ReactElement, useState } from 'react';
import { checkDraft, getPartMessages } from '@/core/editor/checkDraft';
import { addStep } from '@/core/editor/stepEdits';
import { OPERATIONS } from '@/core/operations/registry';
import type { OperationDescriptor } from '@/core/operations/types';
import { SearchField } from '@/ui/SearchField';
import { Text } from '@/ui/Text';
import { matchesQuery } from '../../home/homeItems';
import { ChoiceRow } from '../ChoiceRow';
import { useEditor } from '../EditorContext';

/** The searchable list of operations. A new step opens its form only if it needs an answer. */
export function Toolbox({ onChoose }: { onChoose(): void }): ReactElement {
  const { draft, edit, openPart } = useEditor();
  const [query, setQuery] = useState('');
  const operations = OPERATIONS.filter(({ id, name, help, group, outputs }) =>
    matchesQuery(query.trim(), [id, name, help, group, ...outputs.map((port) => port.name)]),
  );
  const groups = [...new Set(operations.map(({ group }) => group))];

  function chooseOperation(operation: OperationDescriptor): void {
    const editedDraft = addStep(draft, operation);
    const part = { type: 'step', id: editedDraft.steps[draft.steps.length].id } as const;
    const isIncomplete = getPartMessages(checkDraft(editedDraft).issues, part).length > 0;
    onChoose();
    if (edit(editedDraft) && isIncomplete) openPart(part);
  }

  return (
    <>
      <SearchField label="Search the toolbox" value={query} onChange={setQuery} />
      {groups.map((group) => (
        <Fragment key={group}>
          <Text role="heading" variant="label" tone="accent">
            {group}
          </Text>
          {operations
            .filter((operation) => operation.group === group)
            .map((operation) => (
              <ChoiceRow
                key={operation.id}
                title={operation.name}
                caption={operation.help}
                onPress={() => chooseOperation(operation)}
              />
            ))}
        </Fragment>
      ))}
      {groups.length === 0 && (
        <Text tone="secondaryText">
          Nothing matches “{query.trim()}”. For your own calculation, search for Formula.
        </Text>
      )}
    </>
  );
}
