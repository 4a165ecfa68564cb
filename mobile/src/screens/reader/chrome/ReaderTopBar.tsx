import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { createThemedStyles } from '../../../theme/appTheme';
import { spacing } from '../../../theme/tokens';
import type { PaneController } from '../pane/paneController';
import { ToolButtons } from '../tools/toolbar/ToolButtons';
import { useDocumentTitle } from '../useDocumentTitle';
import { type ReaderAction, useReaderActions } from './useReaderActions';
import { useTopBarLayout } from './useTopBarLayout';

function BarButton({ action: { isExpanded, ...buttonProps } }: { action: ReaderAction }): ReactNode {
  return <IconButton {...buttonProps} aria-expanded={isExpanded} variant={isExpanded ? 'muted' : 'plain'} />;
}

export function ReaderTopBar({ pane }: { pane: PaneController }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCondensed, toolPosition } = useTopBarLayout();
  const actions = useReaderActions(pane);
  const title = useDocumentTitle(pane.documentStore);
  const trailingActions = isCondensed
    ? [actions.undo, actions.focus, actions.more]
    : [actions.layout, actions.split, actions.focus, actions.more];

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <View style={styles.row}>
        <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
        {!isCondensed && (
          <>
            <BarButton action={actions.sidebar} />
            <BarButton action={actions.search} />
            <View style={styles.separator} />
            <BarButton action={actions.undo} />
            <BarButton action={actions.redo} />
          </>
        )}
        {toolPosition === 'firstRow' ? (
          <ToolButtons />
        ) : (
          <AppText role="heading" variant="bodyStrong" numberOfLines={1} isCentered={!isCondensed} style={styles.title}>
            {title}
          </AppText>
        )}
        {trailingActions.map((action) => (
          <BarButton key={action.icon} action={action} />
        ))}
      </View>
      {toolPosition === 'secondRow' && (
        <View style={[styles.row, styles.secondRow]}>
          <ToolButtons />
        </View>
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  row: { minHeight: 55, flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: spacing.sm },
  secondRow: { borderTopWidth: 1, borderColor: colors.divider },
  separator: { width: 1, height: spacing.xl, marginHorizontal: 6, backgroundColor: colors.divider },
  title: { flex: 1, marginHorizontal: spacing.xs },
}));
