import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import { showToast, ToastHost } from './ToastHost';

jest.useFakeTimers();

const i18n = createI18n('en');

function Hosts({ isSheetOpen = false }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ToastHost />
      {isSheetOpen && <ToastHost position="top" />}
    </I18nextProvider>
  );
}

function showUndoToast(onPress = jest.fn()) {
  act(() => showToast({ message: 'Moved', action: { label: 'Undo', onPress } }));
}

test('keeps a toast when the sheet that displays it closes', () => {
  render(<Hosts isSheetOpen />);
  showUndoToast();

  screen.rerender(<Hosts />);

  expect(screen.getByText('Moved')).toBeOnTheScreen();
});

test('does not repeat an expired toast when its sheet closes', () => {
  render(<Hosts isSheetOpen />);
  showUndoToast();
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(<Hosts />);

  expect(screen.queryByText('Moved')).toBeNull();
});

test('runs the action and hides the toast when the action is pressed', () => {
  const onPress = jest.fn();
  render(<Hosts />);
  showUndoToast(onPress);

  fireEvent.press(screen.getByText('Undo'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Moved')).toBeNull();
});

test('does not give a press of the action up to the swipe gesture', () => {
  render(<Hosts />);
  showUndoToast();

  expect(screen.getByRole('button', { name: 'Undo' }).props.onResponderTerminationRequest()).toBe(false);
});
