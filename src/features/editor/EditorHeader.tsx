import { router, usePreventRemove } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DraftIssue } from '@/core/editor/checkDraft';
import { validateExperiment } from '@/core/experiment/validateExperiment';
import { useServices } from '@/services/ServicesContext';
import { describeWriteError } from '@/storage/describeWriteError';
import { deleteEditorDraft } from '@/storage/editorDrafts';
import { saveExperiment } from '@/storage/experiments';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { IconButton } from '@/ui/IconButton';
import { goBack } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';
import { useDatabase } from '../settings/SettingsProvider';
import { useEditor } from './EditorContext';
import { IssuesSheet } from './IssuesSheet';

interface EditorHeaderProps {
  hasChanges: boolean;
  /** `null` if there is nothing to undo. */
  onUndo: (() => void) | null;
  onSaveAttempt(): void;
}

/** Cancel, Undo and Save. Asks before the editor is left with changes. */
export function EditorHeader({
  hasChanges,
  onUndo,
  onSaveAttempt,
}: EditorHeaderProps): ReactElement {
  const { clock } = useServices();
  const database = useDatabase();
  const { draft, issues } = useEditor();
  const [saveIssues, setSaveIssues] = useState<DraftIssue[]>([]);
  const [blockedExit, setBlockedExit] = useState<{ repeat(): void } | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, setBlockedExit);

  async function saveDraft(): Promise<void> {
    Keyboard.dismiss();
    setBlockedExit(null);
    onSaveAttempt();
    const result = validateExperiment(draft);
    if (issues.length > 0 || result.status !== 'valid') return setSaveIssues(issues);
    try {
      await saveExperiment(database, result.experiment, clock.getDate());
    } catch (error) {
      return setSaveIssues([{ part: null, message: describeWriteError(error) }]);
    }
    setIsLeaving(true);
    disablePrevention();
    router.replace(`/experiment/${encodeURIComponent(draft.id)}`);
  }

  function discardChanges(repeatExit: () => void): void {
    // If this fails, Home offers the draft again, and nothing is lost.
    deleteEditorDraft(database, draft.id).catch(() => {});
    setBlockedExit(null);
    setIsLeaving(true);
    repeatExit();
  }

  function cancelEditing(): void {
    if (!hasChanges) return goBack();
    setBlockedExit({
      repeat() {
        disablePrevention();
        goBack();
      },
    });
  }

  return (
    <View style={styles.header}>
      <TextButton label="Cancel" variant="plain" onPress={cancelEditing} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        style={styles.title}
      >
        {draft.title.trim() || 'New experiment'}
      </Text>
      <IconButton
        label="Undo"
        icon={Undo2}
        variant="quiet"
        disabled={!onUndo}
        onPress={() => onUndo?.()}
      />
      <TextButton label="Save" variant="plain" onPress={() => void saveDraft()} />
      {saveIssues.length > 0 && (
        <IssuesSheet issues={saveIssues} onClose={() => setSaveIssues([])} />
      )}
      {blockedExit && (
        <ConfirmSheet
          title="Save your changes?"
          message="This experiment has changes that aren’t saved yet."
          actions={[
            { label: 'Save changes', onPress: () => void saveDraft() },
            {
              label: 'Discard changes',
              variant: 'destructive',
              onPress: () => discardChanges(blockedExit.repeat),
            },
          ]}
          onCancel={() => setBlockedExit(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.sm,
  },
  title: { flex: 1, textAlign: 'center', paddingLeft: SPACING.sm },
});
