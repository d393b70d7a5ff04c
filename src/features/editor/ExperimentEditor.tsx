import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Draft, DraftPart } from '@/core/editor/draft';
import { Banner } from '@/ui/Banner';
import { Screen, useBottomPadding } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { CONTENT_COLUMN, SPACING } from '@/ui/theme';
import { AnalysisTab } from './analysis/AnalysisTab';
import { EditorContext } from './EditorContext';
import { EditorHeader } from './EditorHeader';
import { InputsTab } from './inputs/InputsTab';
import { MetaTab } from './meta/MetaTab';
import { PartSheet } from './PartSheet';
import { LiveCard } from './preview/LiveCard';
import { useLivePreview } from './preview/useLivePreview';
import { useDraftBackup } from './useDraftBackup';
import { useDraftEditor } from './useDraftEditor';
import { ViewsTab } from './views/ViewsTab';

const TABS = ['Inputs', 'Analysis', 'Views', 'Meta'] as const;
type Tab = (typeof TABS)[number];

const PART_TABS: Record<DraftPart['type'], Tab> = {
  input: 'Inputs',
  audioOutput: 'Inputs',
  parameter: 'Inputs',
  step: 'Analysis',
  view: 'Views',
  element: 'Views',
  meta: 'Meta',
};

export interface EditorStart {
  draft: Draft;
  /** Whether `draft` holds changes that were never saved. */
  isRecovered: boolean;
}

export function ExperimentEditor({ draft: initialDraft, isRecovered }: EditorStart): ReactElement {
  const { undo, ...draftEditor } = useDraftEditor(initialDraft);
  const { draft, refusal } = draftEditor;
  const hasChanges = isRecovered || draft !== initialDraft;
  const backupError = useDraftBackup(draft, hasChanges);
  const livePreview = useLivePreview(draft);
  const [tab, setTab] = useState<Tab>('Inputs');
  const [viewId, setViewId] = useState(draft.views[0].id);
  const [openedPart, setOpenedPart] = useState<DraftPart | null>(null);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const bottomPadding = useBottomPadding();

  function openPart(part: DraftPart | null): void {
    setOpenedPart(part);
    if (!part) return;
    setTab(PART_TABS[part.type]);
    const view = draft.views.find(({ elements }) => elements.some(({ id }) => id === part.id));
    if (view) setViewId(view.id);
  }

  const hasSource = draft.inputs.length > 0 || draft.audioOutput !== null || draft.steps.length > 0;
  return (
    <EditorContext value={{ ...draftEditor, preview: livePreview.session, openPart }}>
      <Screen>
        <View style={styles.column}>
          <EditorHeader
            hasChanges={hasChanges}
            onUndo={undo}
            onSaveAttempt={() => setHasTriedSaving(true)}
          />
          <SegmentedControl
            isTabList
            label="Parts of the experiment"
            options={TABS.map((value) => ({ value, label: value }))}
            value={tab}
            onChange={setTab}
            style={styles.tabs}
          />
          {(refusal ?? backupError) !== null && (
            <View style={styles.banner}>
              <Banner
                icon={TriangleAlert}
                title={refusal ? 'That is over the limit' : 'Your changes aren’t backed up'}
                message={refusal ?? backupError ?? ''}
              />
            </View>
          )}
          <ScrollView
            key={tab}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
          >
            {isRecovered && draft === initialDraft && (
              <Banner
                icon={History}
                tone="accent"
                title="Your unsaved changes are back"
                message="Carry on where you stopped, or press Cancel to discard them."
              />
            )}
            {tab !== 'Meta' && hasSource && <LiveCard {...livePreview} tab={tab} />}
            {tab === 'Inputs' && <InputsTab />}
            {tab === 'Analysis' && <AnalysisTab />}
            {tab === 'Views' && <ViewsTab viewId={viewId} onSelectView={setViewId} />}
            {tab === 'Meta' && <MetaTab isTitleRequired={hasTriedSaving} />}
          </ScrollView>
        </View>
        {openedPart && <PartSheet key={openedPart.id} part={openedPart} />}
      </Screen>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CONTENT_COLUMN },
  tabs: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
