import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView, Text } from 'react-native';
import { renderWithRuntime } from '../../test/renderWithRuntime';
import { Sheet } from './Sheet';

/** Returns the queries of the sheet's scroll view. */
async function renderInWindow(width: number, height: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width, height } });
  await renderWithRuntime(<Sheet title="Rename" actions={<Text>Save</Text>} onClose={jest.fn()} />);
  return within(screen.UNSAFE_getByType(ScrollView));
}

test('pins its actions on a phone in portrait', async () => {
  const scrollView = await renderInWindow(390, 844);
  expect(scrollView.queryByText('Save')).toBeNull();
});

test('scrolls its actions with the content on a phone in landscape', async () => {
  const scrollView = await renderInWindow(844, 390);
  expect(scrollView.getByText('Save')).toBeOnTheScreen();
});
