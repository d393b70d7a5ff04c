import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SPACING, WIDE_LAYOUT_WIDTH } from '@/ui/theme';

interface ToolbarProps {
  title: string;
  /** The last control of the title row. */
  trailing: ReactNode;
  children: ReactNode;
}

/** A run's header: the actions sit below the title, or beside it on a wide screen. */
export function Toolbar({ title, trailing, children }: ToolbarProps): ReactElement {
  const { width } = useWindowDimensions();
  const isWide = width >= WIDE_LAYOUT_WIDTH;
  // The tree is the same in both layouts, so that rotating the phone keeps the actions' state.
  return (
    <View style={[styles.toolbar, isWide && styles.wideToolbar]}>
      <View style={isWide && styles.wideHeader}>
        <ScreenHeader title={title}>{trailing}</ScreenHeader>
      </View>
      <View
        style={[styles.actions, width < 360 && styles.narrowActions, isWide && styles.wideActions]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: SPACING.md },
  wideToolbar: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  wideHeader: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  narrowActions: { gap: 0, paddingLeft: SPACING.md, paddingRight: 2 },
  wideActions: { width: 440, paddingLeft: 0 },
});
