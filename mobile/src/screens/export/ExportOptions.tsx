import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChoiceChip } from '../../components/ChoiceChip';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme/tokens';
import { type ExportForm, PAGE_SCOPES } from './useExportForm';

export function ExportOptions({ form }: { form: ExportForm }): ReactNode {
  const { t } = useTranslation();
  const { fields, updateFields } = form;
  return (
    <>
      <View style={styles.scopeGroup}>
        <AppText aria-hidden variant="overline" color="tertiaryLabel">
          {t('pdfExport.pages')}
        </AppText>
        <View role="radiogroup" aria-label={t('pdfExport.pages')} style={styles.scopes}>
          {PAGE_SCOPES.map((scope) => (
            <ChoiceChip
              key={scope}
              label={t(`pdfExport.scopes.${scope}`)}
              isSelected={scope === fields.scope}
              onPress={() => updateFields({ scope })}
            />
          ))}
        </View>
      </View>
      {fields.scope === 'annotated' && form.selectedPageCount === 0 && (
        <NoticeBanner message={t('pdfExport.noAnnotatedPages')} />
      )}
      {fields.scope === 'range' && (
        <TextField
          label={t('pdfExport.rangeLabel')}
          placeholder={t('pdfExport.rangePlaceholder')}
          value={fields.rangeText}
          errorMessage={form.rangeError}
          autoFocus
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          onChangeText={(rangeText) => updateFields({ rangeText })}
        />
      )}
      <RowGroup>
        <SwitchRow
          label={t('pdfExport.includeAnnotations')}
          description={t('pdfExport.annotationKinds')}
          isOn={fields.includesAnnotations}
          onChange={(includesAnnotations) => updateFields({ includesAnnotations })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  scopeGroup: { gap: spacing.xs },
  scopes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
