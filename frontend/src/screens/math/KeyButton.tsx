import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { corner, touch } from '../../theme/measures';
import { useLook, useTextZoom } from '../../theme/theme';

const KINDS = {
  plain: { fill: 'card', tone: 'text' },
  operator: { fill: 'accentTint', tone: 'accent' },
  main: { fill: 'accentFill', tone: 'onFill' },
} as const;

/** The widest that a label may be on the narrowest key, in points. */
const LABEL_ROOM = 36;
const LETTER_WIDTH = 0.58;

interface Props extends Pick<TouchableProps, 'onPress' | 'style'> {
  face: { name: string } & ({ label: string } | { icon: IconName });
  size?: number;
  kind?: keyof typeof KINDS;
}

/** The gap between keys is inside each one's target, so no tap falls between two. */
export function KeyButton({ face, size = 22, kind = 'plain', style, onPress }: Props): ReactNode {
  const { fill, tone } = KINDS[kind];
  const backgroundColor = useLook().colors[fill];
  const zoom = useTextZoom();
  return (
    <Touchable aria-label={face.name} onPress={onPress} style={[styles.target, style]}>
      <View style={[styles.cap, { backgroundColor }]}>
        {'icon' in face ? (
          <Icon name={face.icon} size={24} tone={tone} />
        ) : (
          <Text
            bold
            tone={tone}
            size={Math.min(size, LABEL_ROOM / (face.label.length * LETTER_WIDTH * zoom))}
          >
            {face.label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touch.min, minWidth: touch.min, padding: 3 },
  cap: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.md },
});
