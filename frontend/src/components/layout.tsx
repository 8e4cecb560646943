import { Children, Fragment, isValidElement, memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, space } from '../theme/measures';
import type { Ground, Tone } from '../theme/palettes';
import { useLook } from '../theme/theme';
import { Text } from './Text';

/** Side by side, flowing onto more lines when there is no room. */
export function Wrap({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.wrap, style]} />;
}

/** A soft, padded card. */
export function Panel({
  ground = 'card',
  style,
  ...rest
}: ViewProps & { ground?: Ground }): ReactNode {
  const backgroundColor = useLook().colors[ground];
  return <View {...rest} style={[styles.panel, { backgroundColor }, style]} />;
}

export const Divider = memo(function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useLook().colors.line }]} />;
});

/** Rows in one rounded card, with lines between them. For a long list, use `List`. */
export function Group({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.group, { backgroundColor: useLook().colors.card }]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  tone?: Tone;
  /** A small control beside the title. */
  action?: ReactNode;
  children?: ReactNode;
}

/** Content under a small uppercase label. */
export function Section({ title, tone = 'soft', action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHead}>
        <Text role="heading" aria-level={2} size="label" bold tone={tone} style={styles.label}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  panel: { borderRadius: corner.lg, padding: space.lg, gap: space.md },
  group: { borderRadius: corner.lg, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: space.lg },
  section: { gap: space.sm, marginTop: space.sm },
  sectionHead: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  label: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
});
