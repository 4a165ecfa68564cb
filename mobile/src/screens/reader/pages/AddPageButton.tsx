import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { getItemAt } from '../../../domain/collections';
import { getFollowingTemplate } from '../../../domain/pageEdits';
import type { PaneController } from '../pane/paneController';
import { usePageActions } from './usePageActions';

/** Appends a page like the last one, without asking for a template. */
export function AddPageButton({ pane, style }: { pane: PaneController; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { addPage } = usePageActions(pane);

  function appendPage(): void {
    const { pages } = pane.documentStore.getState();
    addPage(pages.length, getFollowingTemplate(getItemAt(pages, pages.length - 1)));
  }

  return <ActionButton icon="plus" label={t('reader.pages.add')} onPress={appendPage} style={style} />;
}
