import Constants from 'expo-constants';
import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { describeWriteError } from '@/storage/describeWriteError';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Screen, useBottomPadding } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { CONTENT_COLUMN, SPACING, usePalette } from '@/ui/theme';
import { DisclosureRow } from './DisclosureRow';
import { RemotePortSheet } from './RemotePortSheet';
import { useSettingsContext } from './SettingsProvider';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const SEPARATOR_OPTIONS = [
  { value: 'system', label: 'Region' },
  { value: '.', label: '9.81' },
  { value: ',', label: '9,81' },
] as const;

export function SettingsScreen(): ReactElement {
  const palette = usePalette();
  const { storedSettings: settings, changeSetting } = useSettingsContext();
  const [writeError, setWriteError] = useState<string | null>(null);
  const [isEditingPort, setIsEditingPort] = useState(false);
  const version = Constants.expoConfig?.version;

  function applySetting(...change: Parameters<typeof changeSetting>): void {
    changeSetting(...change).then(
      () => setWriteError(null),
      (error: unknown) => setWriteError(describeWriteError(error)),
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      {writeError && (
        <View style={[styles.column, styles.banner]}>
          <Banner
            icon={HardDrive}
            tone="danger"
            title="This change lasts only until the app closes"
            message={writeError}
            onDismiss={() => setWriteError(null)}
          />
        </View>
      )}
      <ScrollView contentContainerStyle={[styles.column, { paddingBottom: useBottomPadding() }]}>
        <Section title="General">
          <Text variant="row">Theme</Text>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => applySetting('theme', theme)}
          />
          <Divider />
          <SwitchRow
            label="Keep screen on"
            caption="While measuring. A locked phone pauses the run."
            value={settings.keepScreenOn}
            onChange={(isOn) => applySetting('keepScreenOn', isOn)}
          />
          <Divider />
          <SwitchRow
            label="Haptics"
            caption="A light tap with every button."
            value={settings.haptics}
            onChange={(isOn) => applySetting('haptics', isOn)}
          />
        </Section>
        <Section title="Export and remote access">
          <View style={styles.texts}>
            <Text variant="row">Decimal separator</Text>
            <Text variant="caption" tone="secondaryText">
              For exported files. Pick the one that your spreadsheet app expects.
            </Text>
          </View>
          <SegmentedControl
            label="Decimal separator"
            options={SEPARATOR_OPTIONS}
            value={settings.decimalSeparator}
            onChange={(separator) => applySetting('decimalSeparator', separator)}
          />
          <Divider />
          <DisclosureRow
            label="Remote port"
            value={String(settings.remotePort)}
            onPress={() => setIsEditingPort(true)}
          />
        </Section>
        <Section title="About">
          <View style={styles.privacyTitle}>
            <ShieldCheck size={20} color={palette.success} />
            <Text variant="row">Your data stays with you</Text>
          </View>
          <Text tone="secondaryText">
            Physics Lab collects no data. It has no account, analytics or adverts, and works
            offline. Measurements leave this phone only when you export or share them, or turn on
            remote access on your own network.
          </Text>
          <Text tone="secondaryText">
            Saved runs are also kept out of cloud backups, so export the ones you need before you
            change phones.
          </Text>
          <Divider />
          <DisclosureRow
            label="Open-source licences"
            onPress={() => router.navigate('/licenses')}
          />
        </Section>
        <Text variant="caption" tone="secondaryText" style={styles.version}>
          Physics Lab {version}
        </Text>
      </ScrollView>
      {isEditingPort && (
        <RemotePortSheet
          port={settings.remotePort}
          onChange={(port) => applySetting('remotePort', port)}
          onClose={() => setIsEditingPort(false)}
        />
      )}
    </Screen>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" tone="secondaryText" style={styles.heading}>
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    ...CONTENT_COLUMN,
    gap: 20,
    paddingHorizontal: SPACING.lg,
  },
  banner: { paddingBottom: SPACING.md },
  section: { gap: SPACING.sm },
  heading: { paddingHorizontal: SPACING.xs },
  card: { gap: SPACING.md, paddingBottom: SPACING.md },
  texts: { gap: 2 },
  privacyTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  version: { textAlign: 'center' },
});
