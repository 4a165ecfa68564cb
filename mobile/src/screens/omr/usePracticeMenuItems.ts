import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/MenuSheet';
import type { Document } from '../../domain/entities/document';

/** Returns a function that lists the item that sets up an answer sheet for a document. A note has none. */
export function usePracticeMenuItems(): (document: Pick<Document, 'id' | 'kind'>) => MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return ({ id: documentId, kind }) => {
    if (kind === 'note') return [];
    return [
      { label: t('omr.practise'), icon: 'dots-grid', onPress: () => navigation.navigate('OmrSetup', { documentId }) },
    ];
  };
}
