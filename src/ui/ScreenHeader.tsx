import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING } from './theme';

interface ScreenHeaderProps {
  title: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  /** Actions on the right. */
  children?: ReactNode;
}

export function ScreenHeader({ title, leading, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading ?? <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />}
      <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Returns to the previous screen, or to Home if the app was opened on this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 6 },
  title: { flex: 1, marginRight: SPACING.sm },
});
