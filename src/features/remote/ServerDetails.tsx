import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRemoteUrl, type Role } from '@/core/remote/protocol';
import type { ListeningState } from '@/core/remote/RemoteServer';
import { Banner } from '@/ui/Banner';
import { Divider } from '@/ui/Divider';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { QrCode } from './QrCode';

const ROLE_OPTIONS = [
  { value: 'control', label: 'Control' },
  { value: 'watch', label: 'Watch only' },
] as const;

const ROLE_HINTS: Record<Role, string> = {
  control: 'Open this on a computer in the same Wi-Fi',
  watch: 'Share this with the class. They can’t change anything.',
};

interface ServerDetailsProps {
  state: ListeningState;
  preferredPort: number;
  onCodeRequiredChange(isRequired: boolean): void;
}

export function ServerDetails({
  state,
  preferredPort,
  onCodeRequiredChange,
}: ServerDetailsProps): ReactElement {
  const [role, setRole] = useState<Role>('control');
  const host = `${state.address}:${state.port}`;
  const code = state.isCodeRequired || role === 'watch' ? state.codes[role] : '';
  return (
    <>
      {state.hasEndpointChanged && (
        <Banner
          icon={RefreshCw}
          tone="accent"
          title="The address has changed"
          message="Open the new address in each browser."
        />
      )}
      <View style={styles.address}>
        <QrCode text={formatRemoteUrl(host, code)} />
        <Text
          variant="sheetTitle"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          style={styles.url}
        >
          {code ? `${host}/` : host}
          <Text variant="sheetTitle" tone="accent" maxFontSizeMultiplier={1.1}>
            {code}
          </Text>
        </Text>
        <Text variant="caption" tone="secondaryText" style={styles.centered}>
          {ROLE_HINTS[role]}
          {state.port !== preferredPort &&
            `\nPort ${preferredPort} is busy, so this uses ${state.port}.`}
        </Text>
      </View>
      <SegmentedControl label="Address" options={ROLE_OPTIONS} value={role} onChange={setRole} />
      <View style={styles.rows}>
        <SwitchRow
          label="Require access code"
          caption={
            state.isCodeRequired
              ? undefined
              : 'Anyone on this network can now see and control the experiment.'
          }
          value={state.isCodeRequired}
          onChange={onCodeRequiredChange}
        />
        <Divider />
        <View accessible aria-label={`Connected browsers: ${state.clientCount}`} style={styles.row}>
          <Text tone="secondaryText">Connected browsers</Text>
          <Text variant="row" isNumeric>
            {state.clientCount}
          </Text>
        </View>
        {state.clientCount === 0 && (
          <Text variant="caption" tone="secondaryText">
            Page won’t load? School and guest networks often keep devices apart. Turn on this
            phone’s hotspot instead of Wi-Fi and connect the computer to it.
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  address: { alignItems: 'center', marginTop: -SPACING.sm },
  url: { maxWidth: '100%', textAlign: 'center' },
  centered: { textAlign: 'center' },
  rows: { gap: SPACING.sm, marginTop: -SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
  },
});
