import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../../contexts/ServicesContext';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { type ExplanationSources, findExplanations } from '../../../services/omr/findExplanations';
import { useSession, useSessionChange } from '../SessionContext';

interface Explanations extends Partial<ExplanationSources> {
  /** Opens the paper beside `documentId`, and remembers the choice. */
  openDocument(documentId: string): void;
}

export function useExplanations(): Explanations {
  const { database } = useServices();
  const navigation = useNavigation();
  const session = useSession();
  const applyChange = useSessionChange();
  const { data: sources } = useLocalQuery({
    queryKey: ['omrExplanations', session.documentId, session.explanationDocumentId],
    queryFn: () => findExplanations(database, session),
    dependsOn: ['document', 'pastPaper'],
  });

  function openDocument(explanationDocumentId: string): void {
    const { documentId } = session;
    if (documentId === null) return;
    if (explanationDocumentId !== session.explanationDocumentId) {
      applyChange({ kind: 'setReferences', fields: { explanationDocumentId } });
    }
    navigation.navigate('Reader', { documentId, secondDocumentId: explanationDocumentId, omrSessionId: session.id });
  }

  return { ...sources, openDocument };
}
