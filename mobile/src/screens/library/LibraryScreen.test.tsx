import { fireEventAsync, screen } from '@testing-library/react-native';
import { createTestNote } from '../../../test/fixtures';
import { renderWithRuntime } from '../../../test/renderWithRuntime';
import { createTestCard } from '../../../test/reviewFixtures';
import { createTestServices } from '../../../test/testServices';
import { ToastHost } from '../../components/ToastHost';
import { listReviewCards } from '../../services/review/listReviewCards';
import type { Services } from '../../services/services';
import { LibraryScreen } from './LibraryScreen';

jest.mock('../../components/DocumentThumbnail', () => ({ DocumentThumbnail: () => null }));
jest.mock('./BackupNotices', () => ({ BackupNotices: () => null }));
jest.mock('../../services/review/listReviewCards', () => ({
  listReviewCards: jest.fn(jest.requireActual('../../services/review/listReviewCards').listReviewCards),
}));

afterEach(() => jest.useRealTimers());

async function renderLibrary(services: Services) {
  // With real timers, a toast could expire on a busy machine.
  jest.useFakeTimers();
  await renderWithRuntime(
    <>
      <LibraryScreen />
      <ToastHost />
    </>,
    { services },
  );
}

function findOptionsButton(title: string) {
  return screen.findByRole('button', { name: `Options for ${title}` });
}

async function renderLibraryWithNote() {
  const services = await createTestServices();
  await createTestNote(services, { title: 'Enzymes' });
  await renderLibrary(services);
}

test('Undo restores a deleted document', async () => {
  await renderLibraryWithNote();
  await fireEventAsync.press(await findOptionsButton('Enzymes'));
  await fireEventAsync.press(screen.getByRole('menuitem', { name: 'Delete' }));
  await screen.findByText('No documents yet');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await findOptionsButton('Enzymes')).toBeOnTheScreen();
});

test('displays the Review card with the documents while its queue is still loading', async () => {
  const { services, note } = await createTestCard();
  jest.mocked(listReviewCards).mockReturnValueOnce(new Promise(jest.fn()));

  await renderLibrary(services);
  await findOptionsButton(note.title);

  expect(screen.getByText('Questions to review today')).toBeOnTheScreen();
});

test('displays no Review card in a library without questions', async () => {
  await renderLibraryWithNote();
  await findOptionsButton('Enzymes');

  expect(screen.queryByText(/to review today/)).toBeNull();
});
