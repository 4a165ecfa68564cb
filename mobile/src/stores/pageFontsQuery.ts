import { queryOptions } from '@tanstack/react-query';
import { loadPageFonts } from '../rendering/pageFonts';

/** Loads Skia's fonts once per launch. Read it with `useQuery` or `queryClient.fetchQuery`. */
export const pageFontsQuery = queryOptions({
  queryKey: ['pageFonts'],
  queryFn: loadPageFonts,
  gcTime: Infinity,
  structuralSharing: false,
});
