import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Children, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/ui/Divider';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';

/** A titled section of a form. */
export function FieldGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      <Divider />
      <Text role="heading" variant="row">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Fields side by side, at equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

/** Fields that most users never need, behind a button. */
export function MoreFields({ children }: { children: ReactNode }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <TextButton
        label="More settings"
        variant="plain"
        icon={isExpanded ? ChevronUp : ChevronDown}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.inlineButton}
      />
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
  inlineButton: { alignSelf: 'flex-start', marginHorizontal: -SPACING.sm },
});
