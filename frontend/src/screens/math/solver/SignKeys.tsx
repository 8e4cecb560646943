import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/measures';
import { KeyButton } from '../KeyButton';
import { SIGN_KEYS } from '../keys';

/** The signs that a phone's keyboard hides or lacks. */
export function SignKeys({ onKey }: { onKey: (text: string) => void }): ReactNode {
  return (
    <View style={styles.row}>
      {SIGN_KEYS.map((key) => (
        <KeyButton key={key.label} face={key} size={18} onPress={() => onKey(key.text)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.xs, paddingBottom: space.xs },
});
