import { useQuery } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { AppIcon } from '../../components/AppIcon';
import { useServices } from '../../contexts/ServicesContext';
import { DEFAULT_PAGE_COLOR, type PdfPage } from '../../domain/entities/page';
import type { Rect } from '../../domain/geometry';
import { getStrokeOutline } from '../../domain/ink/strokeOutline';
import { denormalizeRect } from '../../domain/pageSpace';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { isHighlight, orderStrokes } from '../../rendering/drawStroke';
import { HIGHLIGHTER_OPACITY } from '../../rendering/inkStyle';
import { listPreviewStrokes, renderQuestionPreview } from '../../services/omr/questionPreview';
import { createThemedStyles } from '../../theme/appTheme';
import { radius, spacing } from '../../theme/tokens';
import { useSessionValue } from './SessionContext';

export const PREVIEW_ASPECT_RATIO = 2;

interface QuestionPreviewProps {
  page: PdfPage;
  /** In 0–1 coordinates over `page`. */
  region: Rect;
}

/** The top of a question with the attempt's ink, as wide as its parent. */
export const QuestionPreview = memo(function QuestionPreview({ page, region }: QuestionPreviewProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const sessionId = useSessionValue((session) => session.id);
  const questionRect = denormalizeRect(region, page);
  const rect = { ...questionRect, h: Math.min(questionRect.h, questionRect.w / PREVIEW_ASPECT_RATIO) };
  const image = useQuery({
    queryKey: ['questionPreview', page.id, rect],
    queryFn: ({ signal }) => renderQuestionPreview(services, page, rect, signal),
  });
  const { data: strokes = [] } = useLocalQuery({
    queryKey: ['questionPreviewStrokes', page.id, rect, sessionId],
    queryFn: () => listPreviewStrokes(services, page, rect, sessionId),
    dependsOn: ['page'],
  });

  return (
    <View aria-hidden style={[styles.frame, !image.data && styles.emptyFrame]}>
      {image.isError && <AppIcon name="image-off-outline" color="tertiaryLabel" />}
      {image.data !== undefined && (
        <View style={{ aspectRatio: rect.w / rect.h }}>
          <Image source={{ uri: image.data }} style={StyleSheet.absoluteFill} />
          <Svg viewBox={`${rect.x} ${rect.y} ${rect.w} ${rect.h}`} style={StyleSheet.absoluteFill}>
            {orderStrokes(strokes).map((stroke) => (
              <Polygon
                key={stroke.id}
                points={getStrokeOutline(stroke, page)
                  .map(({ x, y }) => `${x},${y}`)
                  .join(' ')}
                fill={stroke.color}
                fillOpacity={isHighlight(stroke) ? HIGHLIGHTER_OPACITY : 1}
              />
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: PREVIEW_ASPECT_RATIO,
    overflow: 'hidden',
    padding: spacing.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: DEFAULT_PAGE_COLOR,
  },
  emptyFrame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.cardMuted },
}));
