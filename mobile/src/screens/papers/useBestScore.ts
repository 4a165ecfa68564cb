import { useServices } from '../../contexts/ServicesContext';
import { listBestScores } from '../../db/repositories/omrSessionRepository';
import type { PastPaper } from '../../domain/entities/pastPaper';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** Returns the best score of the sheets that covered all of `paper`. One query serves every row. */
export function useBestScore({ id, questionCount }: PastPaper): number | null {
  const { database } = useServices();
  const { data: bestScores } = useLocalQuery({
    queryKey: ['bestScores'],
    queryFn: () => listBestScores(database),
    dependsOn: ['omrSession', 'document'],
  });
  return bestScores?.find((entry) => entry.paperId === id && entry.questionCount === questionCount)?.score ?? null;
}
