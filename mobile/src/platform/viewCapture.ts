import type { View } from 'react-native';
import type { Rect } from '../domain/geometry';

/** Returns the bytes of a PNG file of what `view` displays in `region`, a 0–1 rectangle over the view. */
export type ViewCapture = (view: View, region: Rect) => Promise<Uint8Array>;
