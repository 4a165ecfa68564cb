import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEFAULT_PAGE_COLOR, PAPER_SIZES, type TemplateOptions } from '../domain/entities/page';
import { useIsCompact } from '../hooks/useIsCompact';
import { createThemedStyles } from '../theme/appTheme';
import { MAX_COLUMN_WIDTH_DP, radius, spacing } from '../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ChipGroup } from './ChipGroup';
import { ChoiceChip } from './ChoiceChip';
import { ColorSwatch } from './ColorSwatch';
import { FormSheet } from './FormSheet';
import { TemplatePreview } from './TemplatePreview';
import { Touchable } from './Touchable';

const SELECTABLE_TEMPLATE_IDS = ['blank', 'lined', 'grid', 'errorNote'] as const;

const PAGE_COLORS = [
  { name: 'white', color: DEFAULT_PAGE_COLOR },
  { name: 'cream', color: '#FBF6E5' },
  { name: 'green', color: '#EAF3EB' },
  { name: 'blue', color: '#EAF0FA' },
] as const;

const DEFAULT_OPTIONS: TemplateOptions = { templateId: 'lined', size: 'A4', backgroundColor: DEFAULT_PAGE_COLOR };

interface TemplatePickerProps {
  title: string;
  confirmLabel: string;
  initialOptions?: TemplateOptions;
  isBusy?: boolean;
  /** Fields shown above the templates. */
  children?: ReactNode;
  /** Whether `children` hold typed text. */
  hasUnsavedChanges?: boolean;
  onConfirm(options: TemplateOptions): void;
  onClose(): void;
}

/** A sheet for choosing a page's template, size and colour. */
export function TemplatePicker({
  title,
  confirmLabel,
  initialOptions = DEFAULT_OPTIONS,
  isBusy,
  children,
  hasUnsavedChanges = false,
  onConfirm,
  onClose,
}: TemplatePickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [options, setOptions] = useState<TemplateOptions>({
    ...initialOptions,
    templateId: initialOptions.templateId === 'errorNoteFull' ? 'errorNote' : initialOptions.templateId,
  });

  return (
    <FormSheet
      title={title}
      maxWidth={MAX_COLUMN_WIDTH_DP}
      submitLabel={confirmLabel}
      hasUnsavedChanges={hasUnsavedChanges}
      isBusy={isBusy}
      onSubmit={() => onConfirm(options)}
      onClose={onClose}
    >
      {children}
      <ChipGroup
        label={t('library.templatePicker.template')}
        style={[styles.templates, isCompact && styles.compactTemplates]}
      >
        {SELECTABLE_TEMPLATE_IDS.map((templateId) => {
          const isSelected = templateId === options.templateId;
          const label = t(`library.templatePicker.templates.${templateId}`);
          return (
            <Touchable
              key={templateId}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => setOptions({ ...options, templateId })}
              style={styles.template}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <TemplatePreview {...options} templateId={templateId} />
              </View>
              <View style={styles.templateLabel}>
                {isSelected && !isCompact && <AppIcon name="check-circle" size={16} />}
                <AppText
                  isCentered
                  variant={isCompact ? 'captionStrong' : 'bodyStrong'}
                  color={isSelected ? 'label' : 'secondaryLabel'}
                >
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ChipGroup>
      <View style={styles.pageOptions}>
        <ChipGroup label={t('library.templatePicker.size')}>
          {PAPER_SIZES.map((size) => (
            <ChoiceChip
              key={size}
              label={t(`library.templatePicker.sizes.${size}`)}
              isSelected={size === options.size}
              onPress={() => setOptions({ ...options, size })}
            />
          ))}
        </ChipGroup>
        <ChipGroup label={t('library.templatePicker.color')} style={styles.colors}>
          {PAGE_COLORS.map(({ name, color }) => (
            <ColorSwatch
              key={name}
              color={color}
              label={t(`library.templatePicker.colors.${name}`)}
              isSelected={color === options.backgroundColor}
              onPress={() => setOptions({ ...options, backgroundColor: color })}
            />
          ))}
        </ChipGroup>
      </View>
    </FormSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  templates: { flexWrap: 'nowrap', columnGap: spacing.md, marginHorizontal: -spacing.xs, marginTop: spacing.xs },
  compactTemplates: { columnGap: 2 },
  template: { flex: 1, gap: spacing.xs },
  ring: { padding: 2, borderRadius: radius.md, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.outline },
  templateLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  pageOptions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxxl, rowGap: spacing.lg },
  colors: { columnGap: 0, marginLeft: -6 },
}));
