import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text, type TextProps } from '../../../components/Text';

export const CODE_FONT = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };
export const CODE_SIZE = 15;

export function Code({ style, ...rest }: TextProps): ReactNode {
  return <Text size={CODE_SIZE} textBreakStrategy="simple" {...rest} style={[CODE_FONT, style]} />;
}
