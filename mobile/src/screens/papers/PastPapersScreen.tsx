import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreenFrame } from '../../components/TabScreenFrame';

export function PastPapersScreen(): ReactNode {
  const { t } = useTranslation();
  return <TabScreenFrame title={t('common.tabs.pastPapers')}>{null}</TabScreenFrame>;
}
