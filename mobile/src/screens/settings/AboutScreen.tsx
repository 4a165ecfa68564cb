import { FlashList } from '@shopify/flash-list';
import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import licenses from '../../../assets/generated/licenses.json';
import { AppText } from '../../components/AppText';
import { GalpiLogo } from '../../components/GalpiLogo';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { StackScreenFrame } from '../../components/StackScreenFrame';
import { useScreenGutter } from '../../hooks/useScreenGutter';
import { MAX_COLUMN_WIDTH_DP, spacing } from '../../theme/tokens';

type LicensedPackage = (typeof licenses.packages)[number];

function AboutHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.identity}>
        <GalpiLogo size={72} />
        <AppText variant="display">{t('common.appName')}</AppText>
        <AppText variant="caption" color="tertiaryLabel">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </AppText>
        <AppText isCentered color="secondaryLabel" style={styles.description}>
          {t('settings.about.description')}
        </AppText>
      </View>
      <AppText role="heading" variant="overline" color="tertiaryLabel" style={styles.listTitle}>
        {t('settings.about.licenses')}
      </AppText>
    </>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const gutter = useScreenGutter(MAX_COLUMN_WIDTH_DP);
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);
  return (
    <StackScreenFrame title={t('settings.about.title')}>
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow label={item.name} value={item.license} onPress={() => setOpenPackage(item)} />
        )}
        ListHeaderComponent={AboutHeader}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: spacing.lg }}
      />
      {openPackage && (
        <Sheet title={openPackage.name} maxWidth={MAX_COLUMN_WIDTH_DP} onClose={() => setOpenPackage(null)}>
          <AppText variant="captionStrong">{`${openPackage.version} · ${openPackage.license}`}</AppText>
          {openPackage.textIndexes.map((textIndex) => (
            <AppText key={textIndex} selectable variant="caption" color="secondaryLabel">
              {licenses.texts[textIndex]}
            </AppText>
          ))}
        </Sheet>
      )}
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  description: { maxWidth: 420 },
  listTitle: { marginLeft: spacing.lg, marginBottom: spacing.xs },
});
