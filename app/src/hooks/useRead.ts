import type { Page, RouteName } from '@sunday-school/core';
import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { call, type Input, type Output } from '../api/client';
import type { ReadKey, ReadName } from '../state/reads';
import { useReportFailure, useScreenKey } from './useFailedReads';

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
  const { enabled, steady } = options;
  const queryKey: ReadKey = input ? [name, input] : [name];
  const read = useQuery({
    queryKey,
    meta: { screen: useScreenKey() },
    queryFn: ({ signal }) => call(name, input, { signal }),
    enabled,
    placeholderData: steady ? keepPreviousData : undefined,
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
  const { enabled, steady } = options;
  const queryKey: ReadKey = [name, input, 'paged'];
  const read = useInfiniteQuery({
    queryKey,
    meta: { screen: useScreenKey() },
    async queryFn({ pageParam: cursor, signal }) {
      const query = { ...(input as { query?: object }).query, cursor };
      return (await call(name, { ...input, query }, { signal })) as Page<ItemOf<Name>>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    enabled,
    placeholderData: steady ? keepPreviousData : undefined,
  });
  useWatch(read, options);
  const { data, error, refetch, hasNextPage, fetchNextPage } = read;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const more = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return { data: items, error, refetch, queryKey, more: hasNextPage ? more : undefined };
}
