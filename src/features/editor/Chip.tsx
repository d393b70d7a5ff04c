import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint } from '@/ui/palette';
import { Text } from '@/ui/Text';
import { FONTS, RADIUS, usePalette } from '@/ui/theme';

/** The name of some data: blue if the part produces it, and grey if the part reads it. */
export function Chip({ label, isResult }: { label: string; isResult?: boolean }): ReactElement {
  const palette = usePalette();
  const backgroundColor = isResult ? getTint(palette.accent) : palette.fill;
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Text variant="caption" tone={isResult ? 'accent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.sm },
  label: { fontFamily: FONTS.semibold },
});
