import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { getItemAt } from '../../../domain/collections';
import { isPdfPage } from '../../../domain/entities/page';
import { denormalizeRect } from '../../../domain/pageSpace';
import type { PaneController } from '../pane/paneController';
import { FloatingBarButton } from '../tools/FloatingBar';
import { AnchoredBar } from '../tools/selection/AnchoredBar';
import type { ClipSelection, ClipSelectionStore } from './clipSelectionStore';
import { getRegionPage } from './paneRegions';

interface CheckboxButtonProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

function CheckboxButton({ label, isChecked, onChange }: CheckboxButtonProps): ReactNode {
  return (
    <FloatingBarButton
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      label={label}
      onPress={() => onChange(!isChecked)}
    />
  );
}

interface ClipMenuProps {
  pane: PaneController;
  selection: ClipSelection;
  selectionStore: ClipSelectionStore;
  sendLabel: string;
  onSend(): void;
}

export function ClipMenu({ pane, selection, selectionStore, sendLabel, onSend }: ClipMenuProps): ReactNode {
  const { t } = useTranslation();
  const { updateSelection, clearSelection } = selectionStore;
  const region = getItemAt(selection.regions, selection.anchorIndex);
  const page = getRegionPage(pane, region);
  return (
    <AnchoredBar pane={pane} anchor={{ page, bounds: denormalizeRect(region, page) }} label={t('clips.menu')}>
      {selection.passageRegions.length > 0 && (
        <CheckboxButton
          label={t('clips.includePassage')}
          isChecked={selection.includesPassage}
          onChange={(includesPassage) => updateSelection({ includesPassage })}
        />
      )}
      {selection.kind === 'lasso' && isPdfPage(page) && (
        <CheckboxButton
          label={t('clips.includeMarks')}
          isChecked={selection.includesMarks}
          onChange={(includesMarks) => updateSelection({ includesMarks })}
        />
      )}
      <FloatingBarButton icon="notebook-plus-outline" label={sendLabel} onPress={onSend} />
      <IconButton icon="close" label={t('clips.deselect')} onPress={clearSelection} />
    </AnchoredBar>
  );
}
