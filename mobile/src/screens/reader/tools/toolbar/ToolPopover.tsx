import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { clampValue, type Rect } from '../../../../domain/geometry';
import { createThemedStyles } from '../../../../theme/appTheme';
import { radius, spacing } from '../../../../theme/tokens';
import { PALETTE_WIDTH_DP } from '../InkPalette';
import { OverlayModal } from '../OverlayModal';

const PADDING_DP = 2;
const POPOVER_WIDTH_DP = PALETTE_WIDTH_DP + 2 * (PADDING_DP + 1);

interface ToolPopoverProps {
  title: string;
  /** The rectangle of the active tool's button in the window. */
  anchorFrame: Rect;
  onClose(): void;
  children: ReactNode;
}

/** A card below a tool bar that is at the top of the window, or above one that is at the bottom. */
export function ToolPopover({ title, anchorFrame, onClose, children }: ToolPopoverProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const freeWidth = width - POPOVER_WIDTH_DP;
  const margin = Math.min(spacing.xxxl, freeWidth / 2);
  const left = clampValue(anchorFrame.x + (anchorFrame.w - POPOVER_WIDTH_DP) / 2, margin, freeWidth - margin);
  const columnStyle =
    anchorFrame.y > height / 2
      ? [styles.columnAbove, { height: anchorFrame.y - spacing.lg }]
      : { top: anchorFrame.y + anchorFrame.h + spacing.lg, bottom: spacing.lg };
  return (
    <OverlayModal label={title} onClose={onClose}>
      <View style={[styles.column, { left }, columnStyle]}>
        <View style={styles.card}>
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
        </View>
      </View>
    </OverlayModal>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  column: { position: 'absolute', width: POPOVER_WIDTH_DP, pointerEvents: 'box-none' },
  columnAbove: { top: 0, justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    paddingHorizontal: PADDING_DP,
    paddingBottom: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  title: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
}));
