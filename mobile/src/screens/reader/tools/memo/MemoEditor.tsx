import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, Text, TextInput, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Memo } from '../../../../domain/entities/memo';
import type { Page } from '../../../../domain/entities/page';
import { clampValue, type Point } from '../../../../domain/geometry';
import { normalizeMemoText } from '../../../../domain/tools/memoTool';
import { useAutoFocus } from '../../../../hooks/useAutoFocus';
import { MEMO_LINE_HEIGHT } from '../../../../rendering/drawMemo';
import { SELECTION_COLOR } from '../../../../rendering/toolPreviewRenderer';
import { lightPalette } from '../../../../theme/palettes';
import { radius, spacing } from '../../../../theme/tokens';
import { fontFamilies } from '../../../../theme/typography';
import type { PaneController } from '../../pane/paneController';
import { OverlayModal } from '../OverlayModal';
import { FORMAT_BAR_SIZE_DP, MemoFormatBar } from './MemoFormatBar';

/** Smaller text is enlarged while it is edited. */
const MIN_EDITING_FONT_SIZE_DP = 15;
const BORDER_WIDTH_DP = 1.5;
const TEXT_INSET_DP = spacing.sm;

interface MemoEditorProps {
  pane: PaneController;
  page: Page;
  initialMemo: Memo;
  /** Called before `onClose`, and when the app leaves the foreground. */
  onSave(memo: Memo): void;
  onClose(): void;
}

/** Edits a memo where it is on the page, or as near to there as the keyboard and the window allow. */
export function MemoEditor({ pane, page, initialMemo, onSave, onClose }: MemoEditorProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const autoFocusProps = useAutoFocus(true);
  const [memo, setMemo] = useState(initialMemo);
  const [paneOrigin, setPaneOrigin] = useState<Point | null>(null);

  const saveMemo = (text = memo.text): void => onSave({ ...memo, text: normalizeMemoText(text) });
  const handleAppStateChange = useEffectEvent(() => saveMemo());

  function closeEditor(text?: string): void {
    saveMemo(text);
    onClose();
  }

  useEffect(() => {
    void pane.measureWindowFrame().then(setPaneOrigin);
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, [pane]);

  useEffect(() => {
    pane.documentStore.setDraft({ before: { memos: [initialMemo] }, after: {} });
    return () => pane.documentStore.setDraft(null);
  }, [pane, initialMemo]);

  const pageFrame = pane.getPageFrame(page.id);
  if (!paneOrigin || !pageFrame) return null;

  const scale = Math.max(pageFrame.w / page.width, MIN_EDITING_FONT_SIZE_DP / memo.fontSize);
  const fontSize = memo.fontSize * scale;
  const textStyle = [styles.text, { color: memo.color, fontSize, lineHeight: fontSize * MEMO_LINE_HEIGHT }];
  const width = Math.min(memo.w * page.width * scale + 2 * TEXT_INSET_DP, windowWidth - 2 * spacing.xs);
  const left = paneOrigin.x + pageFrame.x + memo.x * pageFrame.w - TEXT_INSET_DP;
  const top = paneOrigin.y + pageFrame.y + memo.y * pageFrame.h - TEXT_INSET_DP;
  const getLeftMargin = (viewWidth: number): number =>
    clampValue(left, spacing.xs, windowWidth - viewWidth - spacing.xs);

  return (
    <OverlayModal label={t('tools.names.memo')} onClose={() => closeEditor()}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          style={[styles.spacer, { height: top - FORMAT_BAR_SIZE_DP.height - spacing.sm, minHeight: insets.top }]}
        />
        <View style={{ marginLeft: getLeftMargin(FORMAT_BAR_SIZE_DP.width) }}>
          <MemoFormatBar memo={memo} onChange={setMemo} onDelete={() => closeEditor('')} onDone={() => closeEditor()} />
        </View>
        <View
          style={[styles.field, { width, marginLeft: getLeftMargin(width), backgroundColor: page.backgroundColor }]}
        >
          {/* An invisible copy gives the field its height. The space keeps a trailing empty line. */}
          <Text aria-hidden allowFontScaling={false} textBreakStrategy="simple" style={[textStyle, styles.copy]}>
            {`${memo.text} `}
          </Text>
          {/* The input is uncontrolled, because writing its value back would interrupt Hangul composition. */}
          <TextInput
            {...autoFocusProps}
            multiline
            allowFontScaling={false}
            aria-label={t('tools.memo.text')}
            placeholder={t('tools.memo.placeholder')}
            placeholderTextColor={lightPalette.tertiaryLabel}
            defaultValue={initialMemo.text}
            onChangeText={(text) => setMemo((previousMemo) => ({ ...previousMemo, text }))}
            style={[textStyle, styles.input]}
          />
        </View>
      </KeyboardAvoidingView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  // The spacer yields to the keyboard first, and the field shrinks only when no space is left above it.
  spacer: { flexShrink: 10_000, pointerEvents: 'none' },
  field: {
    flexShrink: 1,
    marginVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: BORDER_WIDTH_DP,
    borderColor: SELECTION_COLOR,
  },
  text: {
    paddingHorizontal: TEXT_INSET_DP - BORDER_WIDTH_DP,
    paddingTop: TEXT_INSET_DP - BORDER_WIDTH_DP,
    paddingBottom: TEXT_INSET_DP - BORDER_WIDTH_DP,
    fontFamily: fontFamilies.regular,
  },
  copy: { opacity: 0 },
  input: { position: 'absolute', inset: 0, textAlignVertical: 'top', outlineWidth: 0, outlineStyle: 'solid' },
});
