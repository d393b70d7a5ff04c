import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';

interface ChoiceRowProps {
  title: string;
  caption: string;
  icon?: LucideIcon;
  color?: string;
  onPress(): void;
}

/** One entry of a list to choose from, with a line of help. For a parent with a gap of 16. */
export function ChoiceRow({ title, caption, icon, color, onPress }: ChoiceRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Button label={title} accessibilityHint={caption} onPress={onPress} style={styles.row}>
      {icon && <IconTile icon={icon} color={color ?? palette.accent} />}
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        <Text variant="caption" tone="secondaryText">
          {caption}
        </Text>
      </View>
    </Button>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    margin: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
});
