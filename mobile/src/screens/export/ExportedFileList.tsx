import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { getItemAt } from '../../domain/collections';
import { formatPageRange } from '../../domain/pageNumbers';
import { formatFileSize } from '../../i18n/formatters';
import type { ExportedFile } from '../../services/export/exportPages';

interface ExportedFileListProps {
  files: readonly ExportedFile[];
  onShare(file: ExportedFile): void;
}

export function ExportedFileList({ files, onShare }: ExportedFileListProps): ReactNode {
  const { t } = useTranslation();

  /** A part names its pages, because a long title pushes the part's number out of the row. */
  function describePages({ pages }: ExportedFile): string {
    const count = pages.length;
    if (files.length === 1) return t('common.pageCount', { count });
    const range = { firstIndex: getItemAt(pages, 0).index, lastIndex: getItemAt(pages, count - 1).index };
    return t('pdfExport.partPages', { count, range: formatPageRange(range) });
  }

  return (
    <>
      {files.length > 1 && <NoticeBanner message={t('pdfExport.partsNotice', { partCount: files.length })} />}
      <RowGroup>
        {files.map((file) => (
          <ListRow
            key={file.path}
            icon="file-pdf-box"
            label={file.fileName}
            description={`${describePages(file)} · ${formatFileSize(file.byteCount)}`}
            aria-label={t('pdfExport.share', { fileName: file.fileName })}
            accessory={<AppIcon name="export-variant" />}
            onPress={() => onShare(file)}
          />
        ))}
      </RowGroup>
    </>
  );
}
