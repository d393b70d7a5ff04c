import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createQrPath } from '@/core/remote/createQrPath';
import { LIGHT_PALETTE } from '@/ui/palette';
import { RADIUS, SPACING } from '@/ui/theme';

const SIDE_LENGTH = 180;

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ text }: { text: string }): ReactElement {
  const { size, data } = useMemo(() => createQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={`QR code for ${text}`} style={styles.frame}>
      <Svg width={SIDE_LENGTH} height={SIDE_LENGTH} viewBox={`0 0 ${size} ${size}`}>
        <Path d={data} fill={LIGHT_PALETTE.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: SPACING.md, borderRadius: RADIUS.md, backgroundColor: LIGHT_PALETTE.card },
});
