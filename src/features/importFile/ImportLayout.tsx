import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconTile } from '@/ui/IconTile';
import { Screen, useBottomPadding } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { CONTENT_COLUMN, SPACING } from '@/ui/theme';

interface ImportLayoutProps {
  icon: LucideIcon;
  color: string;
  title: string;
  subtitle: string;
  /** Stays visible below the scrolling content. */
  footer: ReactNode;
  children: ReactNode;
}

export function ImportLayout(props: ImportLayoutProps): ReactElement {
  const { icon, color, title, subtitle, footer, children } = props;
  return (
    <Screen>
      <ScreenHeader title="Import file" />
      <View style={[styles.column, { paddingBottom: useBottomPadding() }]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            <IconTile icon={icon} color={color} />
            <Text role="heading" variant="sheetTitle" style={styles.centered}>
              {title}
            </Text>
            {subtitle !== '' && (
              <Text tone="secondaryText" style={styles.centered}>
                {subtitle}
              </Text>
            )}
          </View>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CONTENT_COLUMN },
  content: { gap: SPACING.md, padding: SPACING.lg },
  heading: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  centered: { textAlign: 'center' },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
