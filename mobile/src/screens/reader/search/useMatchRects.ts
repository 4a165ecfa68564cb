import { skipToken } from '@tanstack/react-query';
import { useServices } from '../../../contexts/ServicesContext';
import type { Page } from '../../../domain/entities/page';
import type { Rect } from '../../../domain/geometry';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { locateMatches } from '../../../services/search/searchPages';

/** Returns the rectangles of each match on `page`: undefined while they load, and none when its text is unreadable. */
export function useMatchRects(page: Page | undefined, searchKey: string): Rect[][] | undefined {
  const services = useServices();
  const query = useLocalQuery({
    queryKey: ['matchRects', page?.id, searchKey],
    queryFn: page && searchKey !== '' ? ({ signal }) => locateMatches(services, page, searchKey, signal) : skipToken,
    dependsOn: ['page'],
  });
  return query.isError ? [] : query.data;
}
