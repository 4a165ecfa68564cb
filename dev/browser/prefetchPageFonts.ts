import { PAGE_FONT_FAMILIES } from '@galpi/mobile/src/rendering/pageFonts';
import { fontAssets } from '@galpi/mobile/src/theme/typography';
import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

/** Fetches Skia's font files at launch, because a device has them without a network. */
export function prefetchPageFonts(): void {
  const fetchData = Skia.Data.fromURI.bind(Skia.Data);
  const fontUris = PAGE_FONT_FAMILIES.map((family) => Asset.fromModule(fontAssets[family]).uri);
  const dataByUri = new Map(fontUris.map((uri) => [uri, fetchData(uri)]));
  Skia.Data.fromURI = (uri) => dataByUri.get(uri) ?? fetchData(uri);
}
