import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '../theme/palettes';
import { useLook } from '../theme/theme';
import { inkStyle, typeStyle, type TextSize } from '../theme/type';

export interface TextProps extends NativeTextProps {
  size?: TextSize | number;
  tone?: Tone;
  bold?: boolean;
  center?: boolean;
}

const InsideText = createContext(false);

/** All text goes through this. Inside another Text, it takes that one's size and tone. */
export function Text({ size, tone, bold, center, style, ...rest }: TextProps): ReactNode {
  const { colors, textScale } = useLook();
  const outermost = !use(InsideText);
  const text = (
    <NativeText
      {...rest}
      style={[
        (outermost || size !== undefined) && typeStyle(size ?? 'body', textScale),
        (outermost || tone !== undefined) && inkStyle(colors[tone ?? 'text']),
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
    />
  );
  return outermost ? <InsideText value>{text}</InsideText> : text;
}

const styles = StyleSheet.create({ bold: { fontWeight: '600' }, center: { textAlign: 'center' } });
