import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { FONTS, usePalette } from './theme';

export function ErrorText({ children }: { children: string }): ReactElement {
  const palette = usePalette();
  return (
    <View role="alert" style={styles.row}>
      <View style={styles.icon}>
        <TriangleAlert size={15} color={palette.danger} />
      </View>
      <Text variant="caption" tone="danger" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 1.5 },
  text: { flex: 1, fontFamily: FONTS.medium },
});
