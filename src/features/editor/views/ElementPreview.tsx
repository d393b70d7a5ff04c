import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPartMessages } from '@/core/editor/checkDraft';
import { describePart } from '@/core/editor/describePart';
import { ELEMENT_TYPE_NAMES, moveElement } from '@/core/editor/viewEdits';
import type { ViewElement } from '@/core/experiment/elementSchema';
import { listElements } from '@/core/experiment/views';
import { StartLabelContext } from '@/features/graph/StartLabelContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING } from '@/ui/theme';
import { ViewBlocks } from '../../views/ViewBlocks';
import { useEditor } from '../EditorContext';
import { PartErrors } from '../PartErrors';
import { PartMenu } from '../PartMenu';

interface ElementPreviewProps {
  element: ViewElement;
  index: number;
  /** Number of elements in the view. */
  count: number;
}

/** An element as the run screen draws it, below a bar with its actions. */
export function ElementPreview({ element, index, count }: ElementPreviewProps): ReactElement {
  const { draft, plan, issues, preview, openPart } = useEditor();
  const part = { type: 'element', id: element.id } as const;
  const hasErrors = getPartMessages(issues, part).length > 0;
  const isPlanned = preview !== null && element.bindings.every((id) => plan.buffers.has(id));
  // The preview lags behind the draft, and its own copy of the element matches its buffers.
  const previewView = useMemo(() => {
    const elements = preview ? listElements(preview.run.experiment) : [];
    return { id: element.id, title: '', elements: elements.filter(({ id }) => id === element.id) };
  }, [preview, element.id]);

  return (
    <View style={styles.item}>
      <View style={styles.bar}>
        <Button
          label={`Edit ${describePart(draft, part)}`}
          onPress={() => openPart(part)}
          style={styles.editButton}
        >
          <Text variant="label" tone="secondaryText" style={styles.typeName}>
            {ELEMENT_TYPE_NAMES[element.type]}
          </Text>
          <Text variant="label" tone="accent">
            Edit
          </Text>
        </Button>
        <PartMenu
          part={part}
          order={{ index, count, move: (offset) => moveElement(draft, element.id, offset) }}
        />
      </View>
      {preview && previewView.elements.length > 0 && !hasErrors ? (
        <StartLabelContext value="Live">
          <ViewBlocks view={previewView} source={preview} />
        </StartLabelContext>
      ) : (
        <Card>
          <PartErrors part={part} />
          {!hasErrors && (
            <Text variant="caption" tone="secondaryText">
              {isPlanned ? 'Updating the preview…' : 'The preview appears when its step works.'}
            </Text>
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: -SPACING.sm },
  bar: { flexDirection: 'row', alignItems: 'center' },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  typeName: { flex: 1 },
});
