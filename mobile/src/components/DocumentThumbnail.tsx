import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { findFirstPage } from '../db/repositories/libraryRepository';
import type { Document } from '../domain/entities/document';
import type { Size } from '../domain/geometry';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { PageThumbnail } from './PageThumbnail';

/** The document's first page, fitted into a box of the given size in dp and resting on its bottom edge. */
export function DocumentThumbnail({ document, ...size }: { document: Document } & Size): ReactNode {
  const { database } = useServices();
  const { data: page } = useLocalQuery({
    queryKey: ['firstPage', document.id],
    queryFn: () => findFirstPage(database, document.id),
    dependsOn: ['page'],
  });
  return (
    <View style={[styles.box, size]}>
      {page && <PageThumbnail page={page} placeholderPath={document.thumbPath} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'flex-end' },
});
