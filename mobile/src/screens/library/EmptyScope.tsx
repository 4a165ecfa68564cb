import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { StatusMessage } from '../../components/StatusMessage';
import { TemplatePreview } from '../../components/TemplatePreview';
import { DEFAULT_PAGE_COLOR } from '../../domain/entities/page';
import { useImportPdfs } from '../../hooks/useImportPdfs';
import { createThemedStyles } from '../../theme/appTheme';
import { radius } from '../../theme/tokens';
import { useArrivingTitles } from './useArrivingTitles';
import type { LibraryState } from './useLibraryState';

const ILLUSTRATION_PAGES = [
  { templateId: 'lined', transform: [{ translateX: -62 }, { translateY: 4 }, { rotate: '-10deg' }] },
  { templateId: 'grid', transform: [{ translateX: 62 }, { translateY: 4 }, { rotate: '10deg' }] },
  { templateId: 'errorNote', transform: [] },
] as const;

function PagesIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.illustration}>
      {ILLUSTRATION_PAGES.map(({ templateId, transform }) => (
        <View key={templateId} style={[styles.page, { transform }]}>
          <TemplatePreview templateId={templateId} size="A4" backgroundColor={DEFAULT_PAGE_COLOR} />
        </View>
      ))}
    </View>
  );
}

/** The empty state of the library, of a folder, or of Recent. */
export function EmptyScope({ state }: { state: LibraryState }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const importPdfs = useImportPdfs();
  const { kind } = state.scope;
  const folderId = state.folder?.id ?? null;
  const isRestoring = useArrivingTitles().length > 0 && kind !== 'recent';
  const labels = isRestoring
    ? { title: t('backup.arriving.emptyTitle'), message: t('backup.arriving.emptyMessage') }
    : { title: t(`library.empty.${kind}Title`), message: t(`library.empty.${kind}Message`) };

  if (kind === 'recent') return <StatusMessage {...labels} icon="history" />;
  return (
    <StatusMessage {...labels} illustration={<PagesIllustration />}>
      <ActionButton
        variant="primary"
        icon="file-import-outline"
        label={t('library.importPdf')}
        onPress={() => importPdfs(folderId)}
      />
      <ActionButton
        icon="plus"
        label={t('library.newNote')}
        onPress={() => state.setDialog({ kind: 'newNote', folderId })}
      />
      {kind === 'all' && (
        <ActionButton
          icon="file-document-multiple-outline"
          label={t('common.tabs.pastPapers')}
          onPress={() => navigation.navigate('Tabs', { screen: 'PastPapers' })}
        />
      )}
    </StatusMessage>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  illustration: { width: 88, height: 130 },
  page: { position: 'absolute', width: '100%', borderRadius: radius.sm, boxShadow: shadows.soft },
}));
