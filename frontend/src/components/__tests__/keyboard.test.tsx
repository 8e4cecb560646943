import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Dialog } from '../Dialog';
import { AboveKeyboard } from '../keyboard';
import { TextField } from '../TextField';
import { showToast, ToastHost } from '../toast';

const emit = (name, screenY = 500) =>
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY, height: 300 } }));

function renderAt(top, height) {
  render(<AboveKeyboard />);
  const view = screen.UNSAFE_getByType(View);
  view.instance.measure = (hear) => hear(0, 0, 390, height, 0, top);
  fireEvent(view, 'layout');
}

afterEach(() => emit('keyboardDidHide'));

test('a view that starts down the screen still clears the keyboard', () => {
  renderAt(48, 700);
  emit('keyboardDidShow');
  expect(screen.root).toHaveStyle({ paddingBottom: 248 });
  emit('keyboardDidHide');
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test('it clears a keyboard that was already open', () => {
  renderAt(0, 700);
  emit('keyboardDidShow');
  renderAt(0, 800);
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

test('a keyboard reported at the top of the screen is not believed', () => {
  renderAt(0, 700);
  emit('keyboardWillShow', 0);
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

const hosted = (children?) => (
  <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 48, left: 0 }}>
    <ToastHost>{children}</ToastHost>
  </SafeAreaInsetsContext>
);

test('a toast shows above the keyboard and the system bar under it', () => {
  render(hosted());
  emit('keyboardDidShow');
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(348);
});

test('a toast shows inside an open dialog’s window, and outlasts it', () => {
  render(hosted());
  act(() => showToast('Note deleted'));
  screen.rerender(hosted(<Dialog title="Rename" onClose={() => {}} />));
  const dialog = within(screen.UNSAFE_getByType(Modal));
  expect(dialog.queryByText('Note deleted')).toBeNull();

  emit('keyboardDidShow');
  act(() => showToast('Storage full.'));
  expect(dialog.getByText(/^Delete some videos/)).toBeOnTheScreen();
  expect(screen.getAllByText('Storage full.')).toHaveLength(1);

  screen.rerender(hosted());
  expect(screen.getByText('Storage full.')).toBeOnTheScreen();
});

test.each([
  ['5-', '5—', '5--'],
  ['5--', '5—', '5--'],
  ['a — 5-3', 'a — 5—3', 'a — 5--3'],
  ['', '5 — 3', '5 — 3'],
  ['5 — 34', '5 — 3', '5 — 3'],
])('a field that goes from "%s" to "%s" holds "%s"', (before, after, held) => {
  const onChangeText = jest.fn();
  render(<TextField label="Problem" value={before} onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText('Problem'), after);
  expect(onChangeText).toHaveBeenCalledWith(held);
});
