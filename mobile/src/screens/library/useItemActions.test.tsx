import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { createTestNote } from '../../../test/fixtures';
import { renderWithRuntime } from '../../../test/renderWithRuntime';
import { createTestServices } from '../../../test/testServices';
import { showToast } from '../../components/ToastHost';
import { findDocument } from '../../db/repositories/documentRepository';
import { useItemActions } from './useItemActions';

jest.mock('../../components/ToastHost', () => ({ showToast: jest.fn() }));

function DeleteButton({ documentId }: { documentId: string }) {
  const { deleteItems } = useItemActions();
  return <Button title="Delete" onPress={() => deleteItems({ folderIds: [], documentIds: [documentId] })} />;
}

function waitForToast() {
  return new Promise<Parameters<typeof showToast>[0]>((resolve) => jest.mocked(showToast).mockImplementation(resolve));
}

test('Undo restores a deleted document', async () => {
  const services = await createTestServices();
  const { document } = await createTestNote(services);
  await renderWithRuntime(<DeleteButton documentId={document.id} />, { services });

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  const toast = await waitForToast();
  await toast.action!.onPress();

  expect(await findDocument(services.database, document.id)).toMatchObject({ deletedAt: null });
});
