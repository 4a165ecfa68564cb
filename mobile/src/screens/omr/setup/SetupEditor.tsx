import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../contexts/ServicesContext';
import { MAX_QUESTION_COUNT, type OmrSetup } from '../../../domain/entities/omrSession';
import { MAX_TITLE_LENGTH } from '../../../domain/library/itemNames';
import { formatNumberList } from '../../../domain/omr/numberLists';
import {
  createSetupForm,
  MAX_DURATION_MINUTES,
  MAX_FIRST_QUESTION_NUMBER,
  parseSetupForm,
  type SetupDefaults,
  type SetupField,
  type SetupForm,
} from '../../../domain/omr/setupForm';
import { listQuestionNumbers } from '../../../domain/omr/sheetFormat';
import { selectSheetPages } from '../../../domain/omr/sheetPages';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useScreenGutter } from '../../../hooks/useScreenGutter';
import { startOmrSession } from '../../../services/omr/startOmrSession';
import { createThemedStyles } from '../../../theme/appTheme';
import { MAX_COLUMN_WIDTH_DP, spacing } from '../../../theme/tokens';
import type { StackScreenProps } from '../../routes';
import { FormatFields } from './FormatFields';
import { KeyRow } from './KeyRow';
import { PaperChoiceRow } from './PaperChoiceRow';

const FIELD_LIMITS = {
  maxQuestionCount: MAX_QUESTION_COUNT,
  maxFirstNumber: MAX_FIRST_QUESTION_NUMBER,
  maxMinutes: MAX_DURATION_MINUTES,
};

interface SetupEditorProps {
  defaults: SetupDefaults;
  onChangePaper(documentId: string | undefined): void;
}

export function SetupEditor({ defaults, onChangePaper }: SetupEditorProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation<StackScreenProps<'OmrSetup'>['navigation']>();
  const paddingHorizontal = useScreenGutter(MAX_COLUMN_WIDTH_DP);
  // Kept apart from `defaults`, so that choosing a paper fills in only what the student has not entered.
  const [editedFields, setEditedFields] = useState<Partial<SetupForm>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const hasPaper = defaults.setup.documentId !== null;
  const form = { ...createSetupForm(defaults), ...editedFields, ...(!hasPaper && { pagesText: '' }) };
  const { invalidFields, format, setup } = parseSetupForm(form, defaults);
  const defaultTitle = defaults.setup.title || t('omr.sheet.title');
  const start = useMutation({
    mutationFn: (validSetup: OmrSetup) =>
      startOmrSession(services, { ...validSetup, title: validSetup.title || defaultTitle }),
    onSuccess({ id, pageRanges }) {
      const [firstPage] = selectSheetPages(defaults.pages, pageRanges);
      navigation.replace('OmrSheet', { sessionId: id, pageId: firstPage?.id });
    },
    onError: useErrorToast(),
  });

  function updateForm(fields: Partial<SetupForm>): void {
    setEditedFields((previousFields) => ({ ...previousFields, ...fields }));
  }

  function changePaper(documentId: string | undefined): void {
    // A key or page range that was entered for one paper does not apply to another.
    if (hasPaper && documentId !== undefined && documentId !== defaults.setup.documentId) setEditedFields({});
    onChangePaper(documentId);
  }

  function getErrorMessage(field: SetupField): string | null {
    if (!showsErrors || !invalidFields.includes(field)) return null;
    return t(`omrSetup.errors.${field}`, { ...FIELD_LIMITS, pageCount: defaults.pages.length });
  }

  function startSheet(): void {
    setShowsErrors(true);
    if (setup) start.mutate(setup);
  }

  const hasVisibleErrors = showsErrors && !setup;
  const summary = format && t('omrSetup.summary', { numbers: formatNumberList(listQuestionNumbers(format)) });
  return (
    <>
      <KeyboardAwareScrollView bottomOffset={spacing.xxxl} keyboardShouldPersistTaps="handled" style={styles.fill}>
        <View style={[styles.content, { paddingHorizontal }]}>
          <PaperChoiceRow documentId={defaults.setup.documentId} onChange={changePaper} />
          <View style={styles.fieldRow}>
            <TextField
              label={t('omrSetup.name')}
              value={form.title}
              placeholder={defaultTitle}
              maxLength={MAX_TITLE_LENGTH}
              onChangeText={(title) => updateForm({ title })}
              style={styles.field}
            />
            {hasPaper && (
              <TextField
                label={t('omrSetup.pages')}
                value={form.pagesText}
                placeholder={t('omrSetup.pagesPlaceholder')}
                errorMessage={getErrorMessage('pages')}
                keyboardType="numbers-and-punctuation"
                onChangeText={(pagesText) => updateForm({ pagesText })}
                style={styles.field}
              />
            )}
          </View>
          <FormatFields form={form} getErrorMessage={getErrorMessage} onChange={updateForm} />
          <RowGroup>
            <KeyRow
              formKey={form.key}
              format={format}
              errorMessage={getErrorMessage('key')}
              onChange={(key) => updateForm({ key })}
              onInvalidFormat={() => setShowsErrors(true)}
            />
            <View>
              <SwitchRow
                icon="timer-outline"
                label={t('omrSetup.timer')}
                description={t('omrSetup.timerHint')}
                isOn={form.isTimed}
                onChange={(isTimed) => updateForm({ isTimed })}
              />
              {form.isTimed && (
                <TextField
                  label={t('omrSetup.minutes')}
                  value={form.minutesText}
                  errorMessage={getErrorMessage('minutes')}
                  inputMode="numeric"
                  onChangeText={(minutesText) => updateForm({ minutesText })}
                  style={styles.minutesField}
                />
              )}
            </View>
          </RowGroup>
        </View>
      </KeyboardAwareScrollView>
      <View style={[styles.footer, { paddingHorizontal }]}>
        <AppText aria-live="polite" color={hasVisibleErrors ? 'danger' : 'secondaryLabel'} style={styles.fill}>
          {hasVisibleErrors ? t('omrSetup.fixErrors') : summary}
        </AppText>
        <ActionButton
          variant="primary"
          icon="play"
          label={t('omrSetup.start')}
          isBusy={start.isPending}
          onPress={startSheet}
          style={styles.startButton}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { gap: spacing.lg, paddingVertical: spacing.xl },
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  field: { flexGrow: 1, flexBasis: 240 },
  minutesField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  startButton: { minWidth: 140 },
}));
