import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-qr-code';
import { lightColors, radii } from '../../ui';

/** The blank margin that a scanner needs, as a fraction of the code's size. */
const QUIET_ZONE_FRACTION = 0.1;

export function QrCode({ url, size, label }: { url: string; size: number; label: string }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.code, { padding: size * QUIET_ZONE_FRACTION }]}
    >
      <QRCode value={url} size={size} fgColor={lightColors.hero} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules on a light background in both color schemes.
  code: { alignSelf: 'center', borderRadius: radii.tile, backgroundColor: lightColors.surface },
});
