import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../components/ChoiceChip';
import { MenuSheet } from '../../components/MenuSheet';
import { PAPER_CATEGORIES } from '../../domain/entities/pastPaper';
import type { PaperFilter } from '../../domain/papers/paperFilter';
import { spacing } from '../../theme/tokens';

interface PaperFilterBarProps {
  filter: PaperFilter;
  years: readonly number[];
  gutter: number;
  /** On a phone the search field shares a row with the year, and the categories get a row of their own. */
  searchField?: ReactNode;
  onChange(filter: PaperFilter): void;
}

export function PaperFilterBar({ filter, years, gutter, searchField, onChange }: PaperFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const [isYearMenuOpen, setIsYearMenuOpen] = useState(false);
  const formatYear = (year: number | null): string =>
    year === null ? t('papers.anyYear') : t('papers.year', { year });

  const yearChip = (
    <ChoiceChip
      role="button"
      aria-checked={undefined}
      label={formatYear(filter.year)}
      trailingIcon="chevron-down"
      isSelected={filter.year !== null}
      onPress={() => setIsYearMenuOpen(true)}
    />
  );

  return (
    <View style={styles.bar}>
      {searchField && (
        <View style={[styles.row, { paddingHorizontal: gutter }]}>
          {searchField}
          {yearChip}
        </View>
      )}
      <View style={[styles.row, !searchField && { paddingRight: gutter }]}>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('papers.category')}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.categories, { paddingLeft: gutter }]}
        >
          {[null, ...PAPER_CATEGORIES].map((category) => (
            <ChoiceChip
              key={category ?? 'all'}
              label={t(`papers.categories.${category ?? 'all'}`)}
              isSelected={category === filter.category}
              onPress={() => onChange({ ...filter, category })}
            />
          ))}
        </ScrollView>
        {!searchField && yearChip}
      </View>
      {isYearMenuOpen && (
        <MenuSheet
          title={t('papers.yearTitle')}
          items={[null, ...years].map((year) => ({
            label: formatYear(year),
            isSelected: year === filter.year,
            onPress: () => onChange({ ...filter, year }),
          }))}
          onClose={() => setIsYearMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  categories: { gap: spacing.sm, paddingRight: spacing.lg },
});
