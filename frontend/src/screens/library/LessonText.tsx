import { useMemo, type ReactNode } from 'react';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { space } from '../../theme/measures';
import { useLook } from '../../theme/theme';
import { typeStyle } from '../../theme/type';

/** Shows a lesson's Markdown. Only lessons go through this: what users write is plain text. */
export function LessonText({ children }: { children: string }): ReactNode {
  const { colors, textScale } = useLook();
  // The other rules would load images, follow links, and turn "(c)" into © and "+-" into ±.
  const parser = useMemo(
    () => MarkdownIt('zero').enable(['emphasis', 'escape', 'list', 'newline']),
    [],
  );
  const style = {
    body: { ...typeStyle('large', textScale), color: colors.text, gap: space.md },
    paragraph: { marginTop: 0, marginBottom: 0 },
  };
  return (
    <Markdown markdownit={parser} style={style}>
      {children}
    </Markdown>
  );
}
