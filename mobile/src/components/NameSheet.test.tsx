import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderWithRuntime } from '../../test/renderWithRuntime';
import { NameSheet } from './NameSheet';

async function renderWithTypedName(name: string) {
  const handlers = { onSubmit: jest.fn().mockResolvedValue(undefined), onClose: jest.fn() };
  await renderWithRuntime(
    <NameSheet title="Rename" label="Name" confirmLabel="Save" initialName="Draft" maxLength={10} {...handlers} />,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  return handlers;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('submits the normalised name, then closes', async () => {
  const { onSubmit, onClose } = await renderWithTypedName(' Week  1 ');
  pressButton('Save');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSubmit).toHaveBeenCalledWith('Week 1');
});

test('shows an error for a name that is too long before it is submitted', async () => {
  await renderWithTypedName('Cell Biology');
  expect(screen.getByText('Use 10 characters or fewer.')).toBeOnTheScreen();
});

test('closes without confirmation when the name is unchanged', async () => {
  const { onClose } = await renderWithTypedName('Draft');
  pressButton('Cancel');
  expect(onClose).toHaveBeenCalled();
});

test.each([
  ['Cancel', () => pressButton('Cancel')],
  ['Close', () => pressButton('Close')],
  ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('keeps a changed name when the confirmation after %s is declined', async (_, dismissSheet) => {
  const { onClose } = await renderWithTypedName('Enzymes');
  dismissSheet();
  pressButton('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Enzymes');
});

test('discards a changed name after confirmation', async () => {
  const { onClose } = await renderWithTypedName('Enzymes');
  pressButton('Cancel');
  pressButton('Discard');
  expect(onClose).toHaveBeenCalled();
});
