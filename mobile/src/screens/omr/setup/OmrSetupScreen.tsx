import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../../components/LoadFailure';
import { StackScreenFrame } from '../../../components/StackScreenFrame';
import { ThumbnailRowSkeletons } from '../../../components/ThumbnailRow';
import { useServices } from '../../../contexts/ServicesContext';
import { loadSetupDefaults } from '../../../services/omr/loadSetupDefaults';
import type { StackScreenProps } from '../../routes';
import { SetupEditor } from './SetupEditor';

export function OmrSetupScreen({ route: { params } }: StackScreenProps<'OmrSetup'>): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const [source, setSource] = useState(params);
  const query = useQuery({
    queryKey: ['omrSetupDefaults', source],
    queryFn: () => loadSetupDefaults(database, source),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return (
    <StackScreenFrame title={t('omrSetup.title')}>
      {query.isPending && <ThumbnailRowSkeletons />}
      {query.isError && <LoadFailure onRetry={query.refetch} />}
      {query.isSuccess && (
        <SetupEditor defaults={query.data} onChangePaper={(documentId) => setSource({ documentId })} />
      )}
    </StackScreenFrame>
  );
}
