import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findBuffer } from '@/core/editor/bufferEdits';
import type { Draft } from '@/core/editor/draft';
import { removeBuffers } from '@/core/editor/removal';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { IconButton } from '@/ui/IconButton';
import { SPACING } from '@/ui/theme';
import { useEditor } from '../EditorContext';
import { useRemoval } from '../useRemoval';
import { BufferFields } from './BufferFields';

interface OutputFieldProps {
  /** What the input or the step offers here. */
  portName: string;
  /** Empty or `null` while the output is switched off. */
  bufferId: string | null;
  addOutput(): Draft;
}

/** Switches one output on or off, and edits its buffer. */
export function OutputField({ portName, bufferId, addOutput }: OutputFieldProps): ReactElement {
  const { draft, names, edit } = useEditor();
  const [isExpanded, setIsExpanded] = useState(false);
  const [requestRemoval, confirmation] = useRemoval();
  const buffer = findBuffer(draft, bufferId);
  const name = (buffer && names.get(buffer.id)) ?? portName;

  function toggleOutput(): void {
    if (buffer) requestRemoval(name, removeBuffers(draft, [buffer.id]));
    else edit(addOutput());
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.checkbox}>
          <CheckboxRow
            label={name}
            detail={buffer?.unit}
            isChecked={buffer !== undefined}
            onChange={toggleOutput}
          />
        </View>
        {buffer && (
          <IconButton
            label={`Rename ${name}`}
            icon={isExpanded ? ChevronUp : Pencil}
            variant="quiet"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.editButton}
          />
        )}
      </View>
      {buffer && isExpanded && (
        <View style={styles.details}>
          <BufferFields buffer={buffer} />
        </View>
      )}
      {confirmation}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: -6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  editButton: { marginRight: -SPACING.md },
  details: { gap: SPACING.md, paddingLeft: 34, paddingBottom: SPACING.md },
});
