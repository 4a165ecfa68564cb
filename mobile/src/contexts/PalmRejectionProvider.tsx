import type { ReactNode } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { createRequiredContext } from './createRequiredContext';

const [PalmRejectionContext, usePalmRejectionEndTime] =
  createRequiredContext<SharedValue<number>>('PalmRejectionContext');

export { usePalmRejectionEndTime };

/** Every pane shares the time until which touches are ignored: the hand that writes in one pane rests on the next. */
export function PalmRejectionProvider({ children }: { children: ReactNode }): ReactNode {
  const endTime = useSharedValue(0);
  return <PalmRejectionContext value={endTime}>{children}</PalmRejectionContext>;
}
