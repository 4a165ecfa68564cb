import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { ChipGroup } from '../../../components/ChipGroup';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { DocumentThumbnail } from '../../../components/DocumentThumbnail';
import { FieldError } from '../../../components/FieldError';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { Panel } from '../../../components/Panel';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { ROW_THUMBNAIL_SIZE, ThumbnailRow } from '../../../components/ThumbnailRow';
import { type Document, MAX_PAGE_COUNT } from '../../../domain/entities/document';
import { countPages, parsePageBounds } from '../../../domain/pageNumbers';
import type { MergeRequest } from '../../../services/merge/prepareMerge';
import { spacing } from '../../../theme/tokens';

interface MergeOptionsSheetProps {
  source: Document;
  targetPageCount: number;
  currentPageIndex: number;
  isBusy: boolean;
  onConfirm(options: Pick<MergeRequest, 'sourceRange' | 'insertionIndex'>): void;
  onClose(): void;
}

export function MergeOptionsSheet({
  source,
  targetPageCount,
  currentPageIndex,
  isBusy,
  onConfirm,
  onClose,
}: MergeOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [usesRange, setUsesRange] = useState(false);
  const [firstText, setFirstText] = useState('1');
  const [lastText, setLastText] = useState(String(source.pageCount));
  const [insertionIndex, setInsertionIndex] = useState(currentPageIndex + 1);

  const sourceRange = usesRange
    ? parsePageBounds(firstText, lastText, source.pageCount)
    : { firstIndex: 0, lastIndex: source.pageCount - 1 };
  const mergedPageCount = targetPageCount + (sourceRange ? countPages(sourceRange) : 0);
  const isOverLimit = mergedPageCount > MAX_PAGE_COUNT;

  function getPositionLabel(index: number): string {
    if (index === 0) return t('reader.merge.positions.start');
    if (index === targetPageCount) return t('reader.merge.positions.end');
    return t('reader.merge.positions.afterPage', { pageNumber: index });
  }

  const numberFieldProps = { inputMode: 'numeric', selectTextOnFocus: true, style: styles.field } as const;
  const actions = (
    <>
      <ActionButton label={t('common.cancel')} onPress={onClose} />
      <ActionButton
        variant="primary"
        label={t('reader.merge.confirm')}
        isBusy={isBusy}
        disabled={!sourceRange || isOverLimit}
        onPress={() => sourceRange && onConfirm({ sourceRange, insertionIndex })}
      />
    </>
  );
  return (
    <Sheet title={t('reader.merge.action')} actions={actions} closesOnBackdropPress={false} onClose={onClose}>
      <Panel>
        <ThumbnailRow
          title={source.title}
          description={t('common.pageCount', { count: source.pageCount })}
          thumbnail={<DocumentThumbnail document={source} {...ROW_THUMBNAIL_SIZE} />}
        />
      </Panel>
      <ChipGroup label={t('reader.merge.pages')}>
        <ChoiceChip label={t('reader.merge.allPages')} isSelected={!usesRange} onPress={() => setUsesRange(false)} />
        <ChoiceChip label={t('reader.merge.range')} isSelected={usesRange} onPress={() => setUsesRange(true)} />
      </ChipGroup>
      {usesRange && (
        <View style={styles.fields}>
          <TextField
            {...numberFieldProps}
            label={t('reader.merge.firstPage')}
            value={firstText}
            onChangeText={setFirstText}
          />
          <TextField
            {...numberFieldProps}
            label={t('reader.merge.lastPage')}
            value={lastText}
            onChangeText={setLastText}
          />
        </View>
      )}
      {!sourceRange && <FieldError message={t('reader.merge.invalidRange', { pageCount: source.pageCount })} />}
      <ChipGroup label={t('reader.merge.position')}>
        {[...new Set([0, currentPageIndex + 1, targetPageCount])].map((index) => (
          <ChoiceChip
            key={index}
            label={getPositionLabel(index)}
            isSelected={index === insertionIndex}
            onPress={() => setInsertionIndex(index)}
          />
        ))}
      </ChipGroup>
      {isOverLimit && (
        <NoticeBanner
          tone="danger"
          message={t('reader.merge.pageLimit', { limit: MAX_PAGE_COUNT, pageCount: mergedPageCount })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
