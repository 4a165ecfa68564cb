import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { ChoiceChip } from '../../components/ChoiceChip';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { type ExportForm, PAGE_SCOPES } from './useExportForm';

export function ExportOptions({ form }: { form: ExportForm }): ReactNode {
  const { t } = useTranslation();
  const { fields, updateFields } = form;
  return (
    <>
      <ChipGroup label={t('pdfExport.pages')}>
        {PAGE_SCOPES.map((scope) => (
          <ChoiceChip
            key={scope}
            label={t(`pdfExport.scopes.${scope}`)}
            isSelected={scope === fields.scope}
            onPress={() => updateFields({ scope })}
          />
        ))}
      </ChipGroup>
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
