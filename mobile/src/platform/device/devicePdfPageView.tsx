import { type ComponentType, memo, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { findPassword } from '../../pdf/pdfPasswords';
import type { AppPlatform } from '../appPlatform';
import type { PdfPageViewProps } from '../pdfPageView';

/** The native view reports that the file is open, but not that the page has been drawn. */
export const RENDER_DELAY_MS = 600;

interface NativeSource {
  uri: string;
  password: string | null;
}

export function createDevicePdfPageView({
  fileStorage,
  secureStorage,
}: Pick<AppPlatform, 'fileStorage' | 'secureStorage'>): ComponentType<PdfPageViewProps> {
  function NativePage({ filePath, sourcePageIndex, onLoad, onError }: PdfPageViewProps): ReactNode {
    const [source, setSource] = useState<NativeSource | null>(null);
    const [isFileOpen, setIsFileOpen] = useState(false);
    const reportLoad = useEffectEvent(() => onLoad?.());
    const reportError = useEffectEvent((error: unknown) => onError?.(error));

    useEffect(() => {
      Promise.all([fileStorage.getUri(filePath), findPassword(secureStorage, filePath)]).then(
        ([uri, password]) => setSource({ uri, password }),
        (error) => reportError(error),
      );
    }, [filePath]);

    useEffect(() => {
      if (!isFileOpen) return;
      const timer = setTimeout(() => reportLoad(), RENDER_DELAY_MS);
      return () => clearTimeout(timer);
    }, [isFileOpen]);

    if (!source) return null;
    return (
      <Pdf
        source={{ uri: source.uri }}
        password={source.password ?? ''}
        page={sourcePageIndex + 1}
        singlePage
        fitPolicy={0}
        spacing={0}
        scrollEnabled={false}
        enableTextSelection={false}
        renderActivityIndicator={() => <View />}
        onLoadComplete={() => setIsFileOpen(true)}
        onError={onError}
        style={styles.page}
      />
    );
  }

  return memo(function DevicePdfPageView(props: PdfPageViewProps): ReactNode {
    const { filePath, sourcePageIndex, width, height } = props;
    return (
      <View aria-hidden style={[styles.container, { width, height }]}>
        {/* The native view fits the page when it loads, so a new page or size needs a new view. */}
        <NativePage key={[filePath, sourcePageIndex, width, height].join()} {...props} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  // Android treats 'transparent' as no background, and the view then paints white over the thumbnail.
  page: { flex: 1, backgroundColor: '#FFFFFF00' },
});
