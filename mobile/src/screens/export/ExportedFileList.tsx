import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { formatFileSize } from '../../i18n/formatters';
import type { ExportedFile } from '../../services/export/exportPages';

interface ExportedFileListProps {
  files: readonly ExportedFile[];
  onShare(file: ExportedFile): void;
}

export function ExportedFileList({ files, onShare }: ExportedFileListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {files.length > 1 && <NoticeBanner message={t('pdfExport.partsNotice', { partCount: files.length })} />}
      <RowGroup>
        {files.map((file) => (
          <ListRow
            key={file.path}
            icon="file-pdf-box"
            label={file.fileName}
            description={`${t('common.pageCount', { count: file.pageCount })} · ${formatFileSize(file.byteCount)}`}
            aria-label={t('pdfExport.share', { fileName: file.fileName })}
            accessory={<AppIcon name="export-variant" />}
            onPress={() => onShare(file)}
          />
        ))}
      </RowGroup>
    </>
  );
}
