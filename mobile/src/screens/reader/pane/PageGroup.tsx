import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { Page } from '../../../domain/entities/page';
import type { PaneController } from './paneController';
import { readPageFrame } from './sharedViewport';

interface PageGroupProps {
  pane: PaneController;
  page: Page;
  children: ReactNode;
}

/** A Skia group whose children are in page points, and follow `page` as it scrolls and zooms. */
export function PageGroup({ pane: { viewport }, page: { id, width }, children }: PageGroupProps): ReactNode {
  const transform = useDerivedValue(() => {
    const frame = readPageFrame(viewport, id);
    return frame ? [{ translateX: frame.x }, { translateY: frame.y }, { scale: frame.w / width }] : [{ scale: 0 }];
  });
  return <Group transform={transform}>{children}</Group>;
}
