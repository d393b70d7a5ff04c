import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/ui/Divider';
import { Screen, useBottomPadding } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CONTENT_COLUMN, SPACING } from '@/ui/theme';
import { DisclosureRow } from './DisclosureRow';
import { LICENSES } from './licenses.generated';
import type { PackageLicense } from './PackageLicense';

export function LicensesScreen(): ReactElement {
  const [selected, setSelected] = useState<PackageLicense | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Open-source licences" />
      <View style={styles.column}>
        <FlashList
          data={LICENSES}
          keyExtractor={(item) => item.name}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <DisclosureRow
                label={item.name}
                value={item.license}
                onPress={() => setSelected(item)}
              />
            </View>
          )}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={{ ...styles.list, paddingBottom: useBottomPadding() }}
        />
      </View>
      {selected && (
        <Sheet title={selected.name} onClose={() => setSelected(null)}>
          <Text variant="caption" selectable>
            {selected.text || `Published under the ${selected.license} licence.`}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CONTENT_COLUMN },
  list: { paddingHorizontal: 20 },
  row: { paddingVertical: SPACING.xs },
});
