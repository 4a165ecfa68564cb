import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { AppState } from 'react-native';
import { createTestNote } from '../../../test/fixtures';
import { renderWithRuntime } from '../../../test/renderWithRuntime';
import { createTestServices } from '../../../test/testServices';
import { DocumentTile } from './DocumentTile';

jest.mock('../../components/DocumentThumbnail', () => ({ DocumentThumbnail: () => null }));

test('updates the last opened date when the app returns to the foreground on the next day', async () => {
  const services = await createTestServices();
  jest.spyOn(Date, 'now').mockImplementation(services.clock.getTime);
  const document = { ...(await createTestNote(services)).document, lastOpenedAt: services.clock.getTime() };
  await renderWithRuntime(
    <DocumentTile document={document} isSelected={undefined} toggleSelection={jest.fn()} setDialog={jest.fn()} />,
    { services },
  );

  services.clock.advanceTime(millisecondsInDay);
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('1 page · Yesterday')).toBeOnTheScreen();
});
