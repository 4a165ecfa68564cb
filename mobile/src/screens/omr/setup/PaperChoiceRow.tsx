import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentPickerSheet } from '../../../components/DocumentPickerSheet';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useLiveDocument } from '../useLiveDocument';

interface PaperChoiceRowProps {
  documentId: string | null;
  onChange(documentId: string | undefined): void;
}

export function PaperChoiceRow({ documentId, onChange }: PaperChoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: document } = useLiveDocument(documentId);

  function choosePaper(chosenId?: string): void {
    setIsPickerOpen(false);
    onChange(chosenId);
  }

  return (
    <>
      <RowGroup title={t('omrSetup.paper')}>
        <ListRow
          icon={document ? 'file-document-outline' : 'file-plus-outline'}
          label={document?.title ?? t('omrSetup.choosePaper')}
          description={document ? t('common.pageCount', { count: document.pageCount }) : t('omrSetup.choosePaperHint')}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <DocumentPickerSheet
          title={t('omrSetup.choosePaper')}
          filter={({ kind }) => kind !== 'note'}
          extraActions={[
            {
              icon: 'dots-grid',
              label: t('omrSetup.noPaper'),
              description: t('omrSetup.noPaperHint'),
              onPress: () => choosePaper(),
            },
          ]}
          onSelect={({ id }) => choosePaper(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
