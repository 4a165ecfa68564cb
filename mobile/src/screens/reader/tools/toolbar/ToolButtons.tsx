import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AppIconName } from '../../../../components/AppIcon';
import { IconButton } from '../../../../components/IconButton';
import { ListRow } from '../../../../components/ListRow';
import { useActiveToolId, useToolOptions, useToolStore } from '../../../../contexts/ToolProvider';
import type { Rect } from '../../../../domain/geometry';
import {
  getInkStyle,
  selectInkColor,
  TOOL_IDS,
  type ToolId,
  type ToolOptions,
} from '../../../../domain/tools/toolOptions';
import { createThemedStyles } from '../../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../../theme/tokens';
import { InkSwatch } from '../InkPalette';
import { EraserOptions, InkOptions } from './ToolOptionPanels';
import { ToolPopover } from './ToolPopover';
import { layOutToolbar } from './toolbarLayout';

const TOOL_ICONS: Record<ToolId, AppIconName> = {
  read: 'hand-back-right-outline',
  pen: 'fountain-pen-tip',
  highlighter: 'marker',
  eraser: 'eraser',
  lasso: 'lasso',
  clip: 'content-cut',
  link: 'link-variant',
  memo: 'format-text',
  mask: 'eye-off-outline',
};

const DIVIDER_WIDTH_DP = 1 + 2 * spacing.xs;

interface ToolButtonsProps {
  /** The tools to offer. It must include `pen`, which replaces an active tool that is not offered. */
  toolIds?: readonly ToolId[];
}

/**
 * The tools and quick colours. It fills the free width of a row, and moves what does not fit into a menu. Pressing the
 * active tool or the selected colour opens its options.
 */
export function ToolButtons({ toolIds = TOOL_IDS }: ToolButtonsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const toolStore = useToolStore();
  const activeToolId = useActiveToolId();
  const [options, updateOptions] = useToolOptions();
  const activeButtonRef = useRef<View>(null);
  const [slotCount, setSlotCount] = useState(Infinity);
  const [popover, setPopover] = useState<{ kind: 'options' | 'overflow'; anchorFrame: Rect } | null>(null);

  const { visibleToolIds, overflowToolIds, showsAllQuickColors } = layOutToolbar(toolIds, activeToolId, slotCount);
  const inkToolId = activeToolId === 'highlighter' ? 'highlighter' : 'pen';
  const inkColor = getInkStyle(options, inkToolId).color;
  const hasOptions = activeToolId === inkToolId || activeToolId === 'eraser';
  const isActiveToolOffered = toolIds.includes(activeToolId);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !isActiveToolOffered) toolStore.setState({ activeToolId: 'pen' });
  }, [isFocused, isActiveToolOffered, toolStore]);

  function openPopover(kind: 'options' | 'overflow'): void {
    activeButtonRef.current?.measureInWindow((x, y, w, h) => setPopover({ kind, anchorFrame: { x, y, w, h } }));
  }

  function selectTool(toolId: ToolId): void {
    setPopover(null);
    if (toolId !== activeToolId) toolStore.setState({ activeToolId: toolId });
    else if (hasOptions) openPopover('options');
  }

  function selectColor(color: string): void {
    toolStore.setState({ activeToolId: inkToolId });
    updateOptions({ [inkToolId]: selectInkColor(options[inkToolId], color) });
    if (color === inkColor && (activeToolId === inkToolId || !showsAllQuickColors)) openPopover('options');
  }

  /** The popover is a modal, which would take the next stroke if it stayed open. */
  function selectOption(changes: Partial<ToolOptions>): void {
    updateOptions(changes);
    setPopover(null);
  }

  return (
    <View
      role="toolbar"
      aria-label={t('tools.title')}
      onLayout={({ nativeEvent }) =>
        setSlotCount(Math.floor((nativeEvent.layout.width - DIVIDER_WIDTH_DP) / MIN_TOUCH_TARGET_DP))
      }
      style={styles.bar}
    >
      {visibleToolIds.map((toolId) => (
        <View key={toolId} ref={toolId === activeToolId ? activeButtonRef : undefined} collapsable={false}>
          <IconButton
            role="radio"
            aria-checked={toolId === activeToolId}
            accessibilityHint={toolId === activeToolId && hasOptions ? t('tools.optionsHint') : undefined}
            icon={TOOL_ICONS[toolId]}
            label={t(`tools.names.${toolId}`)}
            variant={toolId === activeToolId ? 'primary' : 'plain'}
            onPress={() => selectTool(toolId)}
          />
          {toolId === activeToolId && hasOptions && <View style={styles.optionsIndicator} />}
        </View>
      ))}
      {overflowToolIds.length > 0 ? (
        <IconButton icon="chevron-up" label={t('tools.more')} onPress={() => openPopover('overflow')} />
      ) : (
        <View style={styles.divider} />
      )}
      {(showsAllQuickColors ? options[inkToolId].quickColors : [inkColor]).map((color, index) => (
        <InkSwatch
          key={index}
          toolId={inkToolId}
          color={color}
          isSelected={color === inkColor}
          onPress={() => selectColor(color)}
        />
      ))}
      {popover?.kind === 'options' && (
        <ToolPopover
          title={t(`tools.names.${activeToolId}`)}
          anchorFrame={popover.anchorFrame}
          onClose={() => setPopover(null)}
        >
          {activeToolId === 'eraser' ? (
            <EraserOptions onSelect={selectOption} />
          ) : (
            <InkOptions toolId={inkToolId} onSelect={selectOption} />
          )}
        </ToolPopover>
      )}
      {popover?.kind === 'overflow' && (
        <ToolPopover title={t('tools.more')} anchorFrame={popover.anchorFrame} onClose={() => setPopover(null)}>
          {overflowToolIds.map((toolId) => (
            <ListRow
              key={toolId}
              role="menuitem"
              icon={TOOL_ICONS[toolId]}
              label={t(`tools.names.${toolId}`)}
              accessory={null}
              onPress={() => selectTool(toolId)}
            />
          ))}
        </ToolPopover>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  divider: { width: 1, height: spacing.xl, marginHorizontal: spacing.xs, backgroundColor: colors.divider },
  optionsIndicator: {
    position: 'absolute',
    right: 6,
    bottom: 7,
    width: 5,
    height: 5,
    borderRightWidth: 1.5,
    borderBottomWidth: 1.5,
    borderColor: colors.onPrimary,
    transform: [{ rotate: '45deg' }],
    pointerEvents: 'none',
  },
}));
