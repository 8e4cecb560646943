import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '../../hooks/useServices';
import { corner } from '../../theme/measures';
import { lightPalette } from '../../theme/palettes';

/** A scanner needs a white margin of four modules, and a long code has smaller ones. */
const CODE_SHARE = { short: 0.84, long: 0.93 };
const LONG_CODE = 800;

/** A code on white in both themes, as wide as there is room for. The screen stays on while it shows. */
export function QrPanel({ code, label }: { code: string; label: string }): ReactNode {
  const [width, setWidth] = useState(0);
  const long = code.length > LONG_CODE;
  useFocusEffect(useServices().keepAwake);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.paper}
    >
      {width > 0 && (
        <QRCode
          value={code}
          ecl="L"
          size={Math.floor(width * CODE_SHARE[long ? 'long' : 'short'])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corner.xl,
    borderColor: lightPalette.line,
    backgroundColor: lightPalette.page,
  },
});
