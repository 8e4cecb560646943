import { spoken } from '@chalkpack/core/practice/spoken';
import type { ReactNode } from 'react';
import { Text, type TextProps } from '../../components/Text';
import { Pop } from './Pop';

/** What a card asks. The longer it is, the smaller it is set. */
export function Prompt({ text, size }: { text: string } & Pick<TextProps, 'size'>): ReactNode {
  return (
    <Pop key={text} style={{ maxWidth: '100%' }}>
      <Text
        role="heading"
        aria-level={2}
        aria-label={spoken(text)}
        size={size ?? (text.length > 40 ? 'large' : 'title')}
        bold
        center
      >
        {text}
      </Text>
    </Pop>
  );
}
