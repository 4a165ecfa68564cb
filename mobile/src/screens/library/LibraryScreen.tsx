import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreenFrame } from '../../components/TabScreenFrame';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  return <TabScreenFrame title={t('common.tabs.library')}>{null}</TabScreenFrame>;
}
