import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageThumbnail } from '../../../components/PageThumbnail';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useServices } from '../../../contexts/ServicesContext';
import type { PdfPage } from '../../../domain/entities/page';
import type { PaneController } from './paneController';

interface PdfPageContentProps {
  pane: PaneController;
  page: PdfPage;
  width: number;
  hasPdfView: boolean;
}

/** Displays the page's thumbnail until its PDF view has loaded. */
export function PdfPageContent({ page, width, hasPdfView }: PdfPageContentProps): ReactNode {
  const { PdfPageView } = usePlatform();
  const { reportError } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      {!isLoaded && <PageThumbnail page={page} width={width} />}
      {hasPdfView && (
        <View style={StyleSheet.absoluteFill}>
          <PdfPageView
            filePath={page.filePath}
            sourcePageIndex={page.sourcePageIndex}
            width={width}
            height={(width * page.height) / page.width}
            onLoad={() => setIsLoaded(true)}
            onError={reportError}
          />
        </View>
      )}
    </>
  );
}
