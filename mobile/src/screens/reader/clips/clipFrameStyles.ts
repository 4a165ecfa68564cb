import { StyleSheet } from 'react-native';
import { lightPalette } from '../../../theme/palettes';
import { radius } from '../../../theme/tokens';

/** Pages keep their light colours in both themes. */
export const clipFrameStyles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: lightPalette.link,
    backgroundColor: `${lightPalette.primary}26`,
  },
});
