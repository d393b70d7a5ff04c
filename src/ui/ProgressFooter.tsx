import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from './ErrorText';
import { ProgressBar } from './ProgressBar';
import { TextButton } from './TextButton';
import { SPACING } from './theme';

interface ProgressFooterProps {
  startLabel: string;
  disabled?: boolean;
  /** `null` while the task is not running. */
  progress: { label: string; fraction: number } | null;
  errorMessage: string | null;
  onStart(): void;
  onCancel(): void;
}

/**
 * A sheet's footer that starts a long task. The start button keeps its position while the task
 * runs, so that the second tap of a double tap does not hit Cancel.
 */
export function ProgressFooter(props: ProgressFooterProps): ReactElement {
  const { startLabel, disabled = false, progress, errorMessage, onStart, onCancel } = props;
  return (
    <>
      {errorMessage && <ErrorText>{errorMessage}</ErrorText>}
      {progress && (
        <View style={styles.row}>
          <View style={styles.bar}>
            <ProgressBar {...progress} />
          </View>
          <TextButton label="Cancel" variant="plain" onPress={onCancel} />
        </View>
      )}
      <TextButton label={startLabel} disabled={disabled || progress !== null} onPress={onStart} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
});
