import type { ReactElement, ReactNode } from 'react';
import { hasCode, isRefusal } from '@/api/errors';
import { ErrorRow } from './ErrorRow';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  /** Shown for an empty array or `{items: []}`. */
  empty?: ReactNode;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

function isEmptyList(data: unknown): boolean {
  const items = typeof data === 'object' && data !== null && 'items' in data ? data.items : data;
  return Array.isArray(items) && items.length === 0;
}

/** Shows a query as loading, failed, empty or loaded. What was loaded earlier stays on screen while offline. */
export function QueryView<Data>({
  query,
  empty,
  skeleton = <Skeleton />,
  children,
}: Props<Data>): ReactElement {
  const { data, error } = query;
  const failure = error ? <ErrorRow error={error} onRetry={query.refetch} busy={query.isFetching} /> : null;
  if (data === undefined || isRefusal(error)) return <>{failure ?? skeleton}</>;
  return (
    <>
      {!hasCode(error, 'offline') && failure}
      {empty && isEmptyList(data) ? empty : children(data)}
    </>
  );
}
