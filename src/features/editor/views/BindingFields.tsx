import type { ReactElement } from 'react';
import { listBindableIds } from '@/core/editor/bufferChoices';
import { getGraphAxes, setGraphSeries, updateElement } from '@/core/editor/viewEdits';
import { BINDING_RULES } from '@/core/experiment/checkViews';
import type { ViewElement } from '@/core/experiment/elementSchema';
import { useEditor } from '../EditorContext';
import { BufferSelect } from '../fields/BufferSelect';
import { removeEntry, replaceEntry } from '../fields/ListField';

/** The pickers for an element's `bindings`, each named after its role. */
export function BindingFields({ element }: { element: ViewElement }): ReactElement {
  const { draft, plan, edit } = useEditor();
  const { id, type } = element;
  const bufferIds = listBindableIds(draft, plan, type);
  const changeBindings = (bindings: string[]): void =>
    void edit(updateElement(draft, id, { bindings }));
  const listProps = {
    labels: getBindingLabels(element),
    requiredCount: BINDING_RULES[type].minCount,
    bufferIds,
  };
  if (type !== 'graph') {
    return <BindingList {...listProps} value={element.bindings} onChange={changeBindings} />;
  }

  const { xId, yIds } = getGraphAxes(element.bindings);
  return (
    <>
      <BindingList
        {...listProps}
        value={yIds}
        onChange={(changedIds) => edit(setGraphSeries(draft, element, changedIds))}
      />
      {yIds.length > 0 && (
        <BufferSelect
          label="Against (x)"
          noneLabel={yIds.length === 1 ? 'Automatic' : undefined}
          bufferIds={bufferIds}
          value={xId}
          onChange={(changedId) => changeBindings(changedId ? [changedId, ...yIds] : yIds)}
        />
      )}
    </>
  );
}

interface BindingListProps {
  /** One for each possible position. */
  labels: readonly string[];
  requiredCount: number;
  bufferIds: readonly string[];
  value: readonly string[];
  onChange(bufferIds: string[]): void;
}

/** Shows a picker for each chosen buffer, and one for the next position. */
export function BindingList(props: BindingListProps): ReactElement[] {
  const { labels, requiredCount, bufferIds, value, onChange } = props;
  return labels
    .slice(0, value.length + 1)
    .map((label, index) => (
      <BufferSelect
        key={index}
        label={label}
        noneLabel={index >= requiredCount ? 'None' : undefined}
        bufferIds={bufferIds}
        value={value[index] ?? null}
        onChange={(id) => onChange(id ? replaceEntry(value, index, id) : removeEntry(value, index))}
      />
    ));
}

function getBindingLabels({ type, coordFormat, dialStyle }: ViewElement): string[] {
  const { maxCount } = BINDING_RULES[type];
  const listLabels = (count: number, getLabel: (index: number) => string): string[] =>
    Array.from({ length: count }, (_, index) => getLabel(index));
  switch (type) {
    case 'graph':
      return listLabels(maxCount - 1, (i) => (i === 0 ? 'Show (y)' : `Curve ${i + 1}`));
    case 'value':
      return coordFormat ? ['Latitude', 'Longitude'] : ['Show', 'Uncertainty'];
    case 'vector':
      return ['x', 'y', 'z'];
    case 'dial':
      return dialStyle === 'level' ? ['Sideways tilt', 'Forward tilt'] : ['Show'];
    case 'table':
      return listLabels(maxCount, (i) => `Column ${i + 1}`);
    case 'button':
      return listLabels(maxCount, (i) => (i === 0 ? 'Adds to' : `Also adds to (${i + 1})`));
    case 'info':
      return listLabels(maxCount, (i) => (i === 0 ? 'Status from' : `Number for {${i}}`));
    case 'spectrogram':
      return ['Spectrum'];
    default:
      return listLabels(maxCount, () => 'Sets');
  }
}
