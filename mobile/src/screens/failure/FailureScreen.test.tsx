import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithRuntime } from '../../../test/renderWithRuntime';
import { DatabaseVersionError } from '../../db/migrateDatabase';
import { FailureScreen } from './FailureScreen';

test('offers a retry', async () => {
  const onRetry = jest.fn();
  await renderWithRuntime(<FailureScreen error={new Error('render failed')} onRetry={onRetry} />);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('asks for an update instead of a retry when the database is from a newer version', async () => {
  await renderWithRuntime(<FailureScreen error={new DatabaseVersionError(2, 1)} onRetry={jest.fn()} />);
  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('uses the chosen language', async () => {
  await renderWithRuntime(<FailureScreen error={null} onRetry={jest.fn()} />, { settings: { language: 'ko' } });
  expect(screen.getByRole('button', { name: '다시 시도' })).toBeOnTheScreen();
});
