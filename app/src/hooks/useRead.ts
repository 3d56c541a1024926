import type { Page, RouteName } from '@sunday-school/core';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { call, type Input, type Output } from '../api/client';
import type { ReadKey, ReadName } from '../state/reads';
import { useReportFailure, useScreenKey } from './useFailedReads';
import { useSight } from './useSight';

type Readable = ReadName & RouteName;

/** An answer as a screen needs it. It may hold data and an error at once: the last copy, and why there is no newer. */
export interface Reading<T> {
  data: T | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
  /** Where the cache holds it, by which `Updated` tells its age. */
  queryKey?: QueryKey;
}

/** For data that needs no request. */
export const readingOf = <T>(data: T): Reading<T> => ({
  data,
  error: null,
  refetch: async () => undefined,
});

interface Options {
  enabled?: boolean;
  /** Shows the previous input's answer until the new one is there, as a search box should. */
  steady?: boolean;
  /** The screen is whole without it, so a failure is not mentioned. */
  optional?: boolean;
}

type Watched = Reading<unknown> & { dataUpdatedAt: number };

/** A screen that is out of sight fetches nothing. What went stale meanwhile is fetched on its return. */
function useOnScreen(
  queryKey: ReadKey,
  { enabled = true, steady }: Options,
): {
  queryKey: ReadKey;
  meta: { screen?: string };
  enabled(): boolean;
  placeholderData?: typeof keepPreviousData;
} {
  const client = useQueryClient();
  const { isInSight, onReturn } = useSight();
  const hash = hashKey(queryKey);
  useEffect(
    () =>
      onReturn(() => {
        const query = client.getQueryCache().get(hash);
        if (query?.isActive())
          void client.prefetchQuery({ ...query.options, queryKey: query.queryKey });
      }),
    [client, onReturn, hash],
  );
  return {
    queryKey,
    meta: { screen: useScreenKey() },
    enabled: useCallback(() => enabled && isInSight(), [enabled, isInSight]),
    placeholderData: steady ? keepPreviousData : undefined,
  };
}

function useWatch(query: Watched, { enabled = true, optional }: Options): void {
  const error = enabled && !optional ? query.error : null;
  // Reading the time makes every fetch render the screen, so it is read only after a failure.
  useReportFailure(error, query.refetch, error && query.data ? query.dataUpdatedAt : undefined);
}

export function useRead<Name extends Readable>(
  name: Name,
  input?: Input<Name>,
  options: Options = {},
): Reading<Output<Name>> {
  const queryKey: ReadKey = input ? [name, input] : [name];
  const read = useQuery({
    ...useOnScreen(queryKey, options),
    queryFn: ({ signal }) => call(name, input, { signal }),
  });
  useWatch(read, options);
  const { data, error, refetch } = read;
  return { data: data as Output<Name> | undefined, error, refetch, queryKey };
}

type ItemOf<Name extends RouteName> = Output<Name> extends Page<infer Item> ? Item : never;

export interface PagedReading<T> extends Reading<T[]> {
  /** Fetches the next page; undefined on the last. */
  more?(): void;
}

export function usePages<Name extends Readable>(
  name: Name,
  input: Input<Name>,
  options: Options = {},
): PagedReading<ItemOf<Name>> {
  const queryKey: ReadKey = [name, input, 'paged'];
  const read = useInfiniteQuery({
    ...useOnScreen(queryKey, options),
    async queryFn({ pageParam: cursor, signal }) {
      const query = { ...(input as { query?: object }).query, cursor };
      return (await call(name, { ...input, query }, { signal })) as Page<ItemOf<Name>>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  });
  useWatch(read, options);
  const { data, error, refetch, hasNextPage, fetchNextPage } = read;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const more = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return { data: items, error, refetch, queryKey, more: hasNextPage ? more : undefined };
}
