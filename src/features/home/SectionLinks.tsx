import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';

interface SectionLinksProps {
  titles: readonly string[];
  onPress(title: string): void;
}

/** One row of chips, each of which scrolls the list to a section. */
export function SectionLinks({ titles, onPress }: SectionLinksProps): ReactElement {
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {titles.map((title) => (
        <Button
          key={title}
          label={`Go to ${title}`}
          onPress={() => onPress(title)}
          style={styles.button}
        >
          <View style={[styles.chip, { backgroundColor: palette.card }]}>
            <Text variant="label">{title}</Text>
          </View>
        </Button>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: SPACING.lg - 3 },
  button: { justifyContent: 'center', padding: 3, borderRadius: RADIUS.full },
  chip: { paddingHorizontal: 11, paddingVertical: 7, borderRadius: RADIUS.full },
});
