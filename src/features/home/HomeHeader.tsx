import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { SearchField } from '@/ui/SearchField';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { AddButton } from '../myExperiments/AddButton';

interface HomeHeaderProps {
  searchText: string;
  onChangeSearchText(text: string): void;
  /** Puts the search field beside the title instead of below it. */
  isWide: boolean;
}

export function HomeHeader({
  searchText,
  onChangeSearchText,
  isWide,
}: HomeHeaderProps): ReactElement {
  const searchField = (
    <SearchField
      label="Search experiments and runs"
      value={searchText}
      onChange={onChangeSearchText}
    />
  );
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.flexible}
        >
          Experiments
        </Text>
        {isWide && <View style={styles.flexible}>{searchField}</View>}
        <IconButton
          label="Settings"
          icon={Settings}
          variant="secondary"
          onPress={() => router.navigate('/settings')}
        />
        <AddButton />
      </View>
      {!isWide && searchField}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
    paddingHorizontal: SPACING.lg,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  flexible: { flex: 1 },
});
