import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Dialog } from '../components/Dialog';
import { Text } from '../components/Text';

interface LeaveGuard {
  /** Draw it anywhere in the screen. */
  question: ReactNode;
  /** Leaves without asking, and only once however often it is called. */
  leave: (action?: NavigationAction) => void;
}

/** Asks before a form with unsaved text is left. */
export function useLeaveGuard(hasUnsavedText: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    if (isLeaving.current) navigation.dispatch(action);
    else setHeld(action);
  });

  function leave(action: NavigationAction = CommonActions.goBack()): void {
    if (isLeaving.current) return;
    isLeaving.current = true;
    setHeld(null);
    navigation.dispatch(action);
  }

  const question = held && (
    <Dialog
      title="Leave without saving?"
      closeLabel="Keep editing"
      onClose={() => setHeld(null)}
      action={{ label: 'Leave', danger: true, onPress: () => leave(held) }}
    >
      <Text tone="soft">What you typed will be lost.</Text>
    </Dialog>
  );
  return { question, leave };
}
