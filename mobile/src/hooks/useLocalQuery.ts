import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { RecordKind } from '../domain/recordKind';

interface LocalQueryOptions<Data> extends UseQueryOptions<Data> {
  dependsOn: readonly RecordKind[];
}

/** Reads stored data for a screen. It refetches when a kind in `dependsOn` changes, but only while the screen is focused. */
export function useLocalQuery<Data>({ dependsOn, ...options }: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const isFocused = useIsFocused();
  return useQuery({ ...options, meta: { dependsOn }, subscribed: isFocused });
}
