import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, MOTION_MS, space } from '../theme/measures';
import { useLook } from '../theme/theme';
import { Button } from './Button';
import { DoubleTapShield } from './DoubleTapShield';
import { Icon } from './Icon';
import { AboveKeyboard } from './keyboard';
import { Group, Wrap } from './layout';
import { Notice } from './Notice';
import { Row, type RowProps } from './Row';
import { Text } from './Text';
import { ToastOverDialog } from './toast';
import type { OnPress } from './Touchable';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** The main button. Cancel stands beside it. */
  action?: { label: string; onPress: OnPress; danger?: boolean };
  closeLabel?: string;
  children?: ReactNode;
}

/** Long enough for the system to take the last dialog down. */
const HANDOVER_MS = 120;
let mounted = 0;

/** iOS refuses a dialog while another is leaving, and a browser gives its focus away. */
function useWaitForLast(): boolean {
  const [waiting, setWaiting] = useState(() => mounted > 0);
  useEffect(() => {
    mounted++;
    return () => void mounted--;
  }, []);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setWaiting(false), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  return waiting;
}

/** A centred dialog, shown for as long as it is mounted: `{open && <Dialog … />}`. */
export function Dialog({
  title,
  onClose,
  action,
  closeLabel = 'Cancel',
  children,
}: DialogProps): ReactNode {
  const { colors } = useLook();
  const duration = useReducedMotion() ? 1 : MOTION_MS;
  const { top, bottom } = useSafeAreaInsets();
  const marginVertical = Math.max(space.huge, top + space.sm, bottom + space.sm);
  // The library would keep its backdrop at one size when a tablet is turned.
  const { width, height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  // A new title is news, such as a failure, and must not stay scrolled out of sight.
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [title]);
  if (useWaitForLast()) return null;
  return (
    <Modal
      isVisible
      aria-label={title}
      deviceWidth={width}
      deviceHeight={height}
      animationIn="fadeIn"
      animationInTiming={duration}
      backdropTransitionInTiming={duration}
      backdropOpacity={0.55}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={[styles.modal, { marginVertical }]}
    >
      <AboveKeyboard style={styles.centre}>
        <View style={[styles.box, { backgroundColor: colors.page, borderColor: colors.edge }]}>
          <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" aria-level={2} size="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
          <Wrap style={styles.buttons}>
            <Button grow kind="grey" label={closeLabel} onPress={onClose} />
            {action && (
              <Button
                grow
                kind={action.danger ? 'danger' : 'primary'}
                label={action.label}
                onPress={action.onPress}
              />
            )}
          </Wrap>
        </View>
      </AboveKeyboard>
      <ToastOverDialog />
      <DoubleTapShield />
    </Modal>
  );
}

interface DeleteProps extends Pick<DialogProps, 'title' | 'onClose'> {
  /** Names all that goes. */
  message: string;
  label?: string;
  onDelete: () => void;
}

/** Asks before something is destroyed. Either answer closes it. */
export function DeleteDialog({
  message,
  label = 'Delete',
  onDelete,
  ...dialog
}: DeleteProps): ReactNode {
  function confirm(): void {
    dialog.onClose();
    onDelete();
  }
  return (
    <Dialog {...dialog} action={{ label, onPress: confirm, danger: true }}>
      <Text tone="soft">{message}</Text>
    </Dialog>
  );
}

type ProblemProps = Pick<DialogProps, 'title' | 'onClose'> & { message: string };

/** For a failure whose place in the page could be out of sight. */
export function ProblemDialog({ message, ...dialog }: ProblemProps): ReactNode {
  return (
    <Dialog {...dialog} closeLabel="OK">
      <Notice kind="error" message={message} />
    </Dialog>
  );
}

export interface Choice extends Pick<RowProps, 'detail' | 'leading' | 'tone' | 'disabled'> {
  title: string;
  selected?: boolean;
  onPress: OnPress;
}

type ChoiceProps = Omit<DialogProps, 'action'> & { choices: readonly Choice[] };

/** A menu or a picker. Choosing closes it. */
export function ChoiceDialog({ choices, children, ...dialog }: ChoiceProps): ReactNode {
  return (
    <Dialog {...dialog}>
      {children}
      <Group>
        {choices.map(({ selected, onPress, ...row }, index) => (
          <Row
            key={index}
            {...row}
            aria-label={selected ? `${row.title}, selected` : undefined}
            mark={selected ? <Icon name="checkmark" tone="accent" /> : null}
            onPress={() => {
              dialog.onClose();
              return onPress();
            }}
          />
        ))}
      </Group>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  modal: { marginHorizontal: space.lg },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  box: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: corner.xl,
    overflow: 'hidden',
  },
  content: { padding: 20, paddingBottom: space.xs, gap: space.md },
  buttons: { padding: 20, paddingTop: space.md },
});
