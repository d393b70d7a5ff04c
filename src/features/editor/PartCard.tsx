import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePart } from '@/core/editor/describePart';
import type { DraftPart } from '@/core/editor/draft';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/ui/theme';
import { useEditor } from './EditorContext';
import { PartErrors } from './PartErrors';
import { PartMenu, type PartOrder } from './PartMenu';

interface PartCardProps {
  part: DraftPart;
  /** A step's number or an input's icon. */
  leading: ReactNode;
  title: string;
  detail?: string;
  order?: PartOrder;
  chips: ReactNode;
  /** The live result. */
  children?: ReactNode;
}

/** An input or a step. Pressing it opens its form. */
export function PartCard(props: PartCardProps): ReactElement {
  const { part, leading, title, detail, order, chips, children } = props;
  const { draft, openPart } = useEditor();
  return (
    <Card style={styles.card}>
      <Button
        label={`Edit ${describePart(draft, part)}`}
        onPress={() => openPart(part)}
        style={styles.button}
      >
        <View style={styles.header}>
          {leading}
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" tone="secondaryText">
              {detail}
            </Text>
          ) : null}
        </View>
        <View style={styles.chips}>{chips}</View>
      </Button>
      <View style={styles.body}>
        {children}
        <PartErrors part={part} />
      </View>
      <View style={styles.menu}>
        <PartMenu part={part} order={order} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: SPACING.md, gap: 0 },
  button: { gap: 10, padding: SPACING.lg, paddingBottom: SPACING.sm, borderRadius: RADIUS.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: MIN_TOUCH_SIZE - SPACING.md,
  },
  title: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  menu: { position: 'absolute', top: 5, right: SPACING.xs },
});
