import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { AppText } from '../../components/AppText';
import { LoadingBlock } from '../../components/LoadingBlock';
import { useServices } from '../../contexts/ServicesContext';
import { listDisplayedAnnotations } from '../../db/repositories/annotationRepository';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { loadClipImages } from '../../rendering/clipImages';
import { renderPageArea } from '../../rendering/renderPageArea';
import type { Solution } from '../../services/review/cardContent';
import { pageFontsQuery } from '../../stores/pageFontsQuery';
import { createThemedStyles } from '../../theme/appTheme';
import { radius } from '../../theme/tokens';

const MAX_DP_PER_POINT = 1.5;

/** The student's own solution, as it looks in the note. */
export function SolutionImage({ solution: { page, area } }: { solution: Solution }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { database, fileStorage } = useServices();
  const queryClient = useQueryClient();
  const labels = t('templateLabels', { returnObjects: true });

  async function renderSolution(): Promise<string> {
    const fonts = await queryClient.fetchQuery(pageFontsQuery);
    // A mask in an image could not be tapped away.
    const annotations = { ...(await listDisplayedAnnotations(database, page.id)), masks: [] };
    const imagePaths = annotations.clips.map((clip) => clip.imagePath);
    const clipImages = await loadClipImages(fileStorage, imagePaths);
    try {
      return renderPageArea({ page, annotations, labels, fonts, clipImages }, area);
    } finally {
      for (const image of clipImages.values()) image.dispose();
    }
  }

  const { data: uri, isError } = useLocalQuery({
    queryKey: ['solutionImage', page, area, labels],
    queryFn: renderSolution,
    dependsOn: ['page'],
  });
  const imageStyle = [styles.image, { aspectRatio: area.w / area.h, maxWidth: area.w * MAX_DP_PER_POINT }];

  if (isError) return <AppText color="danger">{t('review.solutionFailed')}</AppText>;
  if (uri === undefined) return <LoadingBlock style={imageStyle} />;
  return (
    <Image accessible aria-label={t('review.solution')} source={{ uri }} resizeMode="contain" style={imageStyle} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { width: '100%', borderRadius: radius.md, borderWidth: 1, borderColor: colors.divider },
}));
