import { inksFor } from '@chalkpack/core/share/colours';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { corner, touch } from '../../theme/measures';
import { useTextZoom } from '../../theme/theme';

/** A circle in a card's colour, with one character on it. It is decoration, so it never grows. */
export function ColourDot({ colour, mark }: { colour: string; mark: string }): ReactNode {
  return (
    <View aria-hidden style={[styles.dot, { backgroundColor: colour }]}>
      <Text size={18 / useTextZoom()} bold style={{ color: inksFor(colour).text }}>
        {mark}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: touch.min,
    height: touch.min,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    overflow: 'hidden',
  },
});
