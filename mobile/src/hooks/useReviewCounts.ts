import { useServices } from '../contexts/ServicesContext';
import { countReviews } from '../db/repositories/reviewRepository';
import { useLocalQuery } from './useLocalQuery';

/** Returns the number of reviews of each question in a document, by the id of its first clip. */
export function useReviewCounts(documentId: string): ReadonlyMap<string, number> | undefined {
  const { database } = useServices();
  return useLocalQuery({
    queryKey: ['reviewCounts', documentId],
    queryFn: () => countReviews(database, documentId),
    dependsOn: ['reviewRating'],
  }).data;
}
