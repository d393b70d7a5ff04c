import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { EXPERIMENT_ICONS, getExperimentIcon } from '@/ui/experimentIcons';
import { IconButton } from '@/ui/IconButton';
import { IconTile } from '@/ui/IconTile';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';
import { getCategoryColor } from '../../home/ExperimentRow';
import { useEditor } from '../EditorContext';

interface IconFieldProps {
  value: string;
  onChange(iconName: string): void;
}

export function IconField({ value, onChange }: IconFieldProps): ReactElement {
  const palette = usePalette();
  const { draft } = useEditor();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIcon = getExperimentIcon(value);
  return (
    <>
      <Button label="Change icon" onPress={() => setIsOpen(true)} style={styles.row}>
        <Text variant="label" style={styles.label}>
          Icon
        </Text>
        <Text variant="label" tone="accent">
          Change
        </Text>
        <IconTile icon={selectedIcon} color={getCategoryColor(palette, draft.category)} />
      </Button>
      {isOpen && (
        <Sheet title="Icon" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label="Icon" style={styles.grid}>
            {[...EXPERIMENT_ICONS].map(([name, icon]) => (
              <IconButton
                key={name}
                role="radio"
                label={name.replace(/-/g, ' ')}
                aria-checked={icon === selectedIcon}
                icon={icon}
                variant={icon === selectedIcon ? 'primary' : 'secondary'}
                onPress={() => {
                  setIsOpen(false);
                  onChange(name);
                }}
                style={styles.icon}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderRadius: RADIUS.md },
  label: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  icon: { width: 50, height: 50, borderRadius: RADIUS.md },
});
