import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import type { ToolId } from '../../domain/tools/toolOptions';
import type { DocumentStore } from '../../stores/documentStore';
import { ToolButtons } from '../reader/tools/toolbar/ToolButtons';

const INK_TOOL_IDS: readonly ToolId[] = ['read', 'pen', 'highlighter', 'eraser'];

/** The tools and undo button of an OMR attempt or a scratch page, which hold no annotation other than ink. */
export function InkTools({ documentStore }: { documentStore: DocumentStore }): ReactNode {
  const { t } = useTranslation();
  const canUndo = useStore(documentStore, (state) => state.canUndo);
  return (
    <>
      <ToolButtons toolIds={INK_TOOL_IDS} />
      <IconButton
        icon="undo-variant"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={() => documentStore.undoEdit()}
      />
    </>
  );
}
