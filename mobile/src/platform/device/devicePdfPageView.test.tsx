import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { createMemoryFileStorage, createMemoryKeyValueStorage } from '../../../test/memoryStorage';
import { savePassword } from '../../pdf/pdfPasswords';
import { createDevicePdfPageView, RENDER_DELAY_MS } from './devicePdfPageView';

jest.mock('react-native-pdf', () => 'Pdf');
jest.useFakeTimers();

const PAGE = { filePath: 'files/book.pdf', sourcePageIndex: 4, width: 300, height: 400 };

const secureStorage = createMemoryKeyValueStorage();
const PdfPageView = createDevicePdfPageView({ fileStorage: createMemoryFileStorage(), secureStorage });

const findNativeView = () => waitFor(() => screen.UNSAFE_getByType(Pdf));

test('opens the one-based page with the stored password', async () => {
  await savePassword(secureStorage, PAGE.filePath, 'secret');

  render(<PdfPageView {...PAGE} />);

  expect((await findNativeView()).props).toMatchObject({
    source: { uri: 'file:///documents/files/book.pdf' },
    page: 5,
    password: 'secret',
  });
});

test('reports the load only when the page has had time to render', async () => {
  const onLoad = jest.fn();
  render(<PdfPageView {...PAGE} onLoad={onLoad} />);

  fireEvent(await findNativeView(), 'loadComplete');
  expect(onLoad).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(RENDER_DELAY_MS));
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('keeps the native view when only a callback changes', async () => {
  render(<PdfPageView {...PAGE} />);
  const firstView = await findNativeView();

  screen.rerender(<PdfPageView {...PAGE} onLoad={jest.fn()} />);

  expect((await findNativeView()) === firstView).toBe(true);
});

test('replaces the native view when the size changes', async () => {
  render(<PdfPageView {...PAGE} />);
  const firstView = await findNativeView();

  screen.rerender(<PdfPageView {...PAGE} width={600} height={800} />);

  expect((await findNativeView()) === firstView).toBe(false);
});
