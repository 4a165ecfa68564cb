import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { PRESENTATION_TIMEOUT_MS, TransparentModal } from './TransparentModal';

jest.mock('react-native/Libraries/Modal/Modal', () => ({ default: 'Modal' }));
jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

function createModal(children: ReactNode = null) {
  return (
    <TransparentModal aria-label="Rename" onRequestClose={jest.fn()}>
      {children}
    </TransparentModal>
  );
}

test('mounts a new native modal when iOS does not show the first', () => {
  render(createModal());
  const firstModal = screen.UNSAFE_getByType(Modal);

  act(() => jest.advanceTimersByTime(PRESENTATION_TIMEOUT_MS));

  expect(screen.UNSAFE_getByType(Modal) === firstModal).toBe(false);
});

test('keeps a native modal that has been shown', () => {
  render(createModal());
  const firstModal = screen.UNSAFE_getByType(Modal);

  fireEvent(firstModal, 'show');
  act(() => jest.advanceTimersByTime(PRESENTATION_TIMEOUT_MS));

  expect(screen.UNSAFE_getByType(Modal) === firstModal).toBe(true);
});

test.each([
  ['ios', 1],
  ['android', 2],
] as const)('renders two nested modals on %s with a native modal count of %i', (platformName, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  render(createModal(createModal()));

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(expectedCount);
});
