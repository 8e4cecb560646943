import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { corner } from '../theme/measures';
import type { Ground, Tone } from '../theme/palettes';
import { useLook } from '../theme/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Icons and emoji are decoration: whatever holds one carries the label. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useLook().colors[tone]} />;
});

export function Emoji({ children, size }: { children: string; size: number }): ReactNode {
  const style = { fontSize: size, lineHeight: size * 1.25, color: useLook().colors.text };
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {children}
    </Text>
  );
}

type GlyphProps = { ground: Ground } & ({ icon: IconName } | { emoji: string });

/** The small pastel square that leads a row. */
export function Glyph(props: GlyphProps): ReactNode {
  const backgroundColor = useLook().colors[props.ground];
  return (
    <View
      style={{
        width: 40,
        height: 40,
        borderRadius: corner.md,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      {'icon' in props ? <Icon name={props.icon} /> : <Emoji size={20}>{props.emoji}</Emoji>}
    </View>
  );
}
