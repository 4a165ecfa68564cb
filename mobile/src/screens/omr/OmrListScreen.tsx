import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreenFrame } from '../../components/TabScreenFrame';

export function OmrListScreen(): ReactNode {
  const { t } = useTranslation();
  return <TabScreenFrame title={t('common.tabs.omr')}>{null}</TabScreenFrame>;
}
