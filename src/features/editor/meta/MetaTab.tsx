import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getPartMessages } from '@/core/editor/checkDraft';
import type { Draft } from '@/core/editor/draft';
import { MAX_TITLE_LENGTH } from '@/core/experiment/schema';
import { CATEGORIES } from '@/experiments/defineExperiment';
import { Card } from '@/ui/Card';
import { Select } from '@/ui/Select';
import { TextField } from '@/ui/TextField';
import { SPACING } from '@/ui/theme';
import { useEditor } from '../EditorContext';
import { GuideFields } from './GuideFields';
import { IconField } from './IconField';

/** `isTitleRequired` shows the error of a missing title, which would be premature before Save. */
export function MetaTab({ isTitleRequired }: { isTitleRequired: boolean }): ReactElement {
  const { draft, issues, edit } = useEditor();
  const [titleError] = getPartMessages(issues, { type: 'meta' });
  const categories = [...new Set([...CATEGORIES, draft.category, ''])];
  const changeDraft = (changes: Partial<Draft>): void =>
    void edit({ ...draft, ...changes }, `meta:${Object.keys(changes)}`);
  return (
    <>
      <Card style={styles.card}>
        <TextField
          label="Title"
          value={draft.title}
          onChangeText={(title) => changeDraft({ title })}
          error={isTitleRequired ? titleError : null}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus={draft.title === ''}
          returnKeyType="done"
        />
        <TextField
          label="Description"
          caption="One line, shown in the list of experiments."
          value={draft.description}
          onChangeText={(description) => changeDraft({ description })}
        />
        <Select
          label="Category"
          options={categories.map((value) => ({ value, label: value || 'None' }))}
          value={draft.category}
          onChange={(category) => changeDraft({ category })}
        />
        <IconField value={draft.icon} onChange={(icon) => changeDraft({ icon })} />
      </Card>
      <Card style={styles.card}>
        <GuideFields />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
