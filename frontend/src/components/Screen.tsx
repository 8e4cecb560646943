import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space, touch } from '../theme/measures';
import { useLook, useTextZoom } from '../theme/theme';
import { IconButton } from './Button';
import { AboveKeyboard } from './keyboard';
import { Text } from './Text';
import type { OnPress } from './Touchable';

interface Props {
  /** `tab` has a large title, `pushed` a back arrow, and `alone` stands outside the tabs. */
  kind?: 'tab' | 'pushed' | 'alone';
  title?: string;
  subtitle?: string;
  /** Controls at the end of the title's line. */
  actions?: ReactNode;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** The floating add button. */
  add?: { label: string; onPress: OnPress };
  /** False when a child, such as a `List`, does the scrolling. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The room that scrolling content leaves at its end, to clear the add button. */
export const EndPadding = createContext<number>(space.lg);

/** Owns the safe areas, the title, scrolling and the keyboard for every screen. */
export function Screen(props: Props): ReactNode {
  const { kind = 'pushed', footer, add, scroll = true, scrollRef, children } = props;
  const insets = useSafeAreaInsets();
  const paddingBottom = add ? touch.add + 2 * space.lg : space.lg;
  const frame = {
    backgroundColor: useLook().colors.page,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: kind === 'alone' ? insets.bottom : 0,
  };
  const content = (
    <>
      {kind === 'tab' && <LargeTitle {...props} />}
      {children}
    </>
  );
  return (
    <View style={[styles.fill, frame]}>
      <AboveKeyboard style={styles.column}>
        {kind === 'pushed' && <TitleBar {...props} />}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom }]}
            >
              {content}
            </ScrollView>
          ) : (
            <EndPadding value={paddingBottom}>
              <View style={[styles.content, styles.fill]}>{content}</View>
            </EndPadding>
          )}
          {add && <IconButton kind="primary" icon="add" {...add} style={styles.add} />}
        </View>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </AboveKeyboard>
    </View>
  );
}

function LargeTitle({ title, subtitle, actions }: Props): ReactNode {
  if (!title) return <View />;
  return (
    <View style={styles.large}>
      <View style={styles.line}>
        <Text role="heading" aria-level={1} size="hero" style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {!!subtitle && <Text tone="soft">{subtitle}</Text>}
    </View>
  );
}

/** About as wide as a letter of a title, in points. */
const TITLE_LETTER = 10;

function TitleBar({ title = '', subtitle, actions }: Props): ReactNode {
  const navigation = useNavigation();
  // With less room than this for the title, the actions move to a line of their own.
  const flexBasis = Math.min(title.length, 11) * TITLE_LETTER * useTextZoom();
  return (
    <View style={[styles.bar, !!subtitle && styles.tallBar]}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={[styles.line, styles.fill]}>
        <View style={[styles.title, { flexBasis }]}>
          <Text role="heading" aria-level={1} size="heading" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text size="small" tone="soft" numberOfLines={1} ellipsizeMode="middle">
              {subtitle}
            </Text>
          )}
        </View>
        {!!actions && <View style={styles.line}>{actions}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.md },
  large: { paddingTop: space.lg },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.xs,
    paddingTop: space.sm,
    paddingRight: space.md,
  },
  tallBar: { paddingVertical: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    minHeight: touch.min,
    maxWidth: '100%',
  },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  add: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: touch.add,
    height: touch.add,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
});
