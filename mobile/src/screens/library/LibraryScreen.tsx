import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../components/LoadFailure';
import { TabScreenFrame } from '../../components/TabScreenFrame';
import { useServices } from '../../contexts/ServicesContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { loadLibraryOverview } from '../../services/library/loadLibraryOverview';
import { DocumentGrid } from './DocumentGrid';
import { LibraryActions } from './LibraryActions';
import { LibraryDialogs } from './LibraryDialogs';
import { LibrarySidebar } from './LibrarySidebar';
import { useLibraryLayout } from './useLibraryLayout';
import { useLibraryState } from './useLibraryState';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { hasSidebar } = useLibraryLayout();
  const query = useLocalQuery({
    queryKey: ['libraryOverview'],
    queryFn: () => loadLibraryOverview(services),
    dependsOn: ['folder', 'document'],
  });
  const overview = query.data;
  const folderTree = overview?.folderTree ?? [];
  const hasDocuments = Boolean(overview?.documentCount);
  const state = useLibraryState(folderTree);

  function renderContent(): ReactNode {
    if (query.isError) return <LoadFailure onRetry={query.refetch} />;
    return <DocumentGrid key={state.folder?.id ?? state.scope.kind} state={state} overview={overview} />;
  }

  return (
    <TabScreenFrame
      title={t('common.tabs.library')}
      sidebar={hasSidebar && <LibrarySidebar state={state} overview={overview} />}
      actions={<LibraryActions state={state} hasDocuments={hasDocuments} />}
    >
      {renderContent()}
      <LibraryDialogs state={state} folderTree={folderTree} />
    </TabScreenFrame>
  );
}
