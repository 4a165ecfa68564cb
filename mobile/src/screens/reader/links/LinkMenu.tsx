import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type MenuItem, MenuSheet } from '../../../components/MenuSheet';
import { useServices } from '../../../contexts/ServicesContext';
import type { Link } from '../../../domain/entities/link';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { resolvePageTarget } from '../../../services/links/resolvePageTarget';
import type { PaneController } from '../pane/paneController';
import { useReaderStore } from '../ReaderContext';
import { jumpToPosition } from './linkJumps';

interface LinkMenuProps {
  pane: PaneController;
  link: Link;
  onEditArea(): void;
}

export function LinkMenu({ pane, link, onEditArea }: LinkMenuProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const readerStore = useReaderStore();
  const { data: target, isPending } = useLocalQuery({
    queryKey: ['pageTarget', link.targetPageId],
    queryFn: () => resolvePageTarget(services, link.targetPageId),
    dependsOn: ['document'],
  });

  function describeTarget(): string {
    if (target) return t('links.target', { title: target.document.title, pageNumber: target.page.index + 1 });
    return t(isPending ? 'common.loading' : 'links.missingTarget');
  }

  function openTarget(): void {
    if (!target) return;
    const position = { documentId: target.document.id, pageId: target.page.id, offsetY: 0 };
    jumpToPosition(readerStore, readerStore.getState().activePaneId, position);
  }

  const items: MenuItem[] = [
    {
      label: t('links.open'),
      description: describeTarget(),
      icon: 'arrow-top-right',
      disabled: !target,
      onPress: openTarget,
    },
    {
      label: t('links.changeTarget'),
      icon: 'pencil-outline',
      onPress: () => readerStore.openDialog({ kind: 'linkTarget', area: link, replacedLink: link }),
    },
    { label: t('links.editArea'), icon: 'arrow-top-left-bottom-right', onPress: onEditArea },
    {
      label: t('links.delete'),
      icon: 'link-variant-off',
      isDestructive: true,
      onPress: () => pane.documentStore.applyEdit({ before: { links: [link] }, after: {} }),
    },
  ];
  return <MenuSheet title={t('tools.names.link')} items={items} onClose={readerStore.closeDialog} />;
}
