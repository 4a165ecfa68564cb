import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, type ImageProps, View } from 'react-native';
import { useServices } from '../contexts/ServicesContext';

interface StoredImageProps extends Omit<ImageProps, 'source'> {
  /** A path in file storage. The file's content must never change. */
  path: string;
}

export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactNode {
  const { fileStorage } = useServices();
  const { data: uri } = useQuery({ queryKey: ['fileUri', path], queryFn: () => fileStorage.getUri(path) });
  return uri === undefined ? (
    <View style={imageProps.style} />
  ) : (
    <Image fadeDuration={0} {...imageProps} source={{ uri }} />
  );
}
