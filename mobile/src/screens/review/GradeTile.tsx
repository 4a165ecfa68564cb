import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ReviewGrade } from '../../domain/entities/reviewRating';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorName } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';

const GRADE_COLORS: Record<ReviewGrade, { color: ColorName; containerColor: ColorName }> = {
  again: { color: 'danger', containerColor: 'dangerContainer' },
  hard: { color: 'warning', containerColor: 'warningContainer' },
  good: { color: 'onPrimary', containerColor: 'primary' },
  easy: { color: 'success', containerColor: 'successContainer' },
};

interface GradeTileProps {
  grade: ReviewGrade;
  title: string;
  caption: string;
}

/** Two lines of text in the colours of `grade`. Tiles share the width of a row equally. */
export function GradeTile({ grade, title, caption }: GradeTileProps): ReactNode {
  const { colors } = useAppTheme();
  const { color, containerColor } = GRADE_COLORS[grade];
  return (
    <View style={[styles.tile, { backgroundColor: colors[containerColor], borderColor: colors.divider }]}>
      <AppText variant="bodyStrong" color={color} isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color={color} isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingVertical: spacing.sm, borderRadius: radius.md, borderWidth: 1 },
});
