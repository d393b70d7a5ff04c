import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { RADIUS, SPACING, usePalette } from './theme';

export interface MenuItem {
  label: string;
  caption?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Also called before the action of a chosen item. */
  onClose(): void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  const palette = usePalette();
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(({ label, caption, icon: Icon, isDestructive, onPress }) => (
          <Button
            key={label}
            label={label}
            onPress={() => {
              onClose();
              onPress();
            }}
            style={styles.item}
          >
            <Icon size={22} color={isDestructive ? palette.danger : palette.accent} />
            <View style={styles.texts}>
              <Text variant="row" tone={isDestructive ? 'danger' : 'text'}>
                {label}
              </Text>
              {caption ? (
                <Text variant="caption" tone="secondaryText">
                  {caption}
                </Text>
              ) : null}
            </View>
          </Button>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 52,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
});
