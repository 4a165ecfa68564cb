import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/IconButton';
import { useToolOptions } from '../../../../contexts/ToolProvider';
import type { Memo } from '../../../../domain/entities/memo';
import { MEMO_FONT_SIZES_PT } from '../../../../domain/tools/memoTool';
import { MIN_TOUCH_TARGET_DP } from '../../../../theme/tokens';
import { FloatingBar } from '../FloatingBar';
import { InkSwatch } from '../InkPalette';

/** Seven buttons, with the bar's border and padding. */
export const FORMAT_BAR_SIZE_DP = { width: 7 * MIN_TOUCH_TARGET_DP + 6, height: MIN_TOUCH_TARGET_DP + 2 };

interface MemoFormatBarProps {
  memo: Memo;
  onChange(memo: Memo): void;
  onDelete(): void;
  onDone(): void;
}

export function MemoFormatBar({ memo, onChange, onDelete, onDone }: MemoFormatBarProps): ReactNode {
  const { t } = useTranslation();
  const [options, updateOptions] = useToolOptions();
  const smallerSize = MEMO_FONT_SIZES_PT.findLast((size) => size < memo.fontSize);
  const largerSize = MEMO_FONT_SIZES_PT.find((size) => size > memo.fontSize);

  function setFontSize(fontSize = memo.fontSize): void {
    onChange({ ...memo, fontSize });
    updateOptions({ memoFontSize: fontSize });
  }

  return (
    <FloatingBar label={t('tools.memo.format')}>
      {options.pen.quickColors.map((color) => (
        <InkSwatch
          key={color}
          toolId="pen"
          color={color}
          isSelected={color === memo.color}
          onPress={() => onChange({ ...memo, color })}
        />
      ))}
      <IconButton
        icon="format-font-size-decrease"
        label={t('tools.memo.smaller')}
        disabled={smallerSize === undefined}
        onPress={() => setFontSize(smallerSize)}
      />
      <IconButton
        icon="format-font-size-increase"
        label={t('tools.memo.larger')}
        disabled={largerSize === undefined}
        onPress={() => setFontSize(largerSize)}
      />
      <IconButton icon="trash-can-outline" variant="danger" label={t('common.delete')} onPress={onDelete} />
      <IconButton icon="check" label={t('common.done')} onPress={onDone} />
    </FloatingBar>
  );
}
