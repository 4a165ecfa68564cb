import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useSetting } from '../../../contexts/SettingsContext';
import type { DocumentState } from '../../../stores/documentState';
import { spacing } from '../../../theme/tokens';
import type { PaneController } from '../pane/paneController';
import { FloatingBar, FloatingBarButton } from './FloatingBar';

/** Reveals or hides every mask of the pages that the user is reading. It is absent while they have none. */
export function MaskToggle({ pane }: { pane: PaneController }): ReactNode {
  const { t } = useTranslation();
  const isFocusMode = useSetting((settings) => settings.focusMode);
  const currentPages = useStore(pane.store, (state) => state.currentPages);
  const maskIds = useStore(
    pane.documentStore,
    useShallow(({ annotationsByPageId }: DocumentState) =>
      currentPages.flatMap((page) => annotationsByPageId.get(page.id)?.masks ?? []).map((mask) => mask.id),
    ),
  );
  const revealedCount = useStore(pane.store, (state) => maskIds.filter((id) => state.revealedMaskIds.has(id)).length);
  if (isFocusMode || maskIds.length === 0) return null;

  return (
    <FloatingBar label={t('tools.masks.title')} style={styles.bar}>
      <FloatingBarButton
        icon="eye-outline"
        label={t('tools.masks.showAll')}
        disabled={revealedCount === maskIds.length}
        onPress={() => pane.setMasksRevealed(maskIds, true)}
      />
      <FloatingBarButton
        icon="eye-off-outline"
        label={t('tools.masks.hideAll')}
        disabled={revealedCount === 0}
        onPress={() => pane.setMasksRevealed(maskIds, false)}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
