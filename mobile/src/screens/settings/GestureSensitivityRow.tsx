import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChoiceChip } from '../../components/ChoiceChip';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { GESTURE_SENSITIVITIES } from '../../domain/settings';
import { spacing } from '../../theme/tokens';
import { GesturePracticeArea } from './GesturePracticeArea';

export function GestureSensitivityRow(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const sensitivity = useSetting((settings) => settings.gestureSensitivity);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('tools.gestures.title');
  return (
    <>
      <ListRow
        icon="gesture"
        label={title}
        value={t(`tools.gestures.levels.${sensitivity}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} maxWidth={480} closesOnBackdropPress={false} onClose={() => setIsOpen(false)}>
          <AppText color="secondaryLabel">{t('tools.gestures.explanation')}</AppText>
          <View>
            <View role="radiogroup" aria-label={title} style={styles.levels}>
              {GESTURE_SENSITIVITIES.map((gestureSensitivity) => (
                <ChoiceChip
                  key={gestureSensitivity}
                  label={t(`tools.gestures.levels.${gestureSensitivity}`)}
                  isSelected={gestureSensitivity === sensitivity}
                  onPress={() => settingsStore.setState({ gestureSensitivity })}
                />
              ))}
            </View>
            <AppText variant="caption" color="tertiaryLabel">
              {t(`tools.gestures.descriptions.${sensitivity}`)}
            </AppText>
          </View>
          <GesturePracticeArea />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginBottom: spacing.xs },
});
