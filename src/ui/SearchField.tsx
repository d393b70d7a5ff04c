import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { MIN_TOUCH_SIZE, SPACING, usePalette } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, value !== '' && { paddingRight: MIN_TOUCH_SIZE }]}
      />
      <View style={styles.icon}>
        <Search size={18} color={palette.secondaryText} />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          variant="quiet"
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: 38 },
  icon: { position: 'absolute', left: SPACING.md + 1, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
