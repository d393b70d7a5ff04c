import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveItem } from '@/core/editor/draft';
import { addView, updateView } from '@/core/editor/viewEdits';
import { getViewName } from '@/core/experiment/views';
import { Card } from '@/ui/Card';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TextButton } from '@/ui/TextButton';
import { TextField } from '@/ui/TextField';
import { SPACING } from '@/ui/theme';
import { AddSection } from '../AddSection';
import { useEditor } from '../EditorContext';
import { PartMenu } from '../PartMenu';
import { ElementChoices } from './ElementChoices';
import { ElementPreview } from './ElementPreview';

const EMPTY_STATE = {
  question: 'What should the screen show?',
  hint: 'It starts with your latest result. You can change that afterwards.',
};

interface ViewsTabProps {
  viewId: string;
  onSelectView(viewId: string): void;
}

export function ViewsTab({ viewId, onSelectView }: ViewsTabProps): ReactElement {
  const { draft, edit } = useEditor();
  const { views } = draft;
  const view = views.find(({ id }) => id === viewId) ?? views[0];

  function addAndSelectView(): void {
    const editedDraft = addView(draft);
    if (edit(editedDraft)) onSelectView(editedDraft.views[views.length].id);
  }

  return (
    <>
      {views.length > 1 && (
        <Card style={styles.tabCard}>
          <SegmentedControl
            isTabList
            label="Tabs of the experiment"
            options={views.map((other) => ({ value: other.id, label: getViewName(draft, other) }))}
            value={view.id}
            onChange={onSelectView}
          />
          <View style={styles.titleRow}>
            <View style={styles.title}>
              <TextField
                label="Name of this tab"
                placeholder={getViewName(draft, view)}
                value={view.title}
                onChangeText={(title) => edit(updateView(draft, view.id, { title }), view.id)}
              />
            </View>
            <PartMenu
              part={{ type: 'view', id: view.id }}
              order={{
                index: views.indexOf(view),
                count: views.length,
                move: (offset) => ({ ...draft, views: moveItem(views, view.id, offset) }),
              }}
            />
          </View>
        </Card>
      )}
      {view.elements.map((element, index) => (
        <ElementPreview
          key={element.id}
          element={element}
          index={index}
          count={view.elements.length}
        />
      ))}
      <AddSection
        label="Add item"
        emptyState={view.elements.length === 0 ? EMPTY_STATE : null}
        renderChoices={(closeSheet) => <ElementChoices viewId={view.id} onChoose={closeSheet} />}
      />
      {view.elements.length > 0 && (
        <TextButton
          label="Add another tab"
          variant="plain"
          icon={Plus}
          onPress={addAndSelectView}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabCard: { gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -SPACING.md },
  title: { flex: 1 },
});
