import type { ReactNode } from "react";
import { failureOf, isWithdrawn } from "@/services/failure";
import { ErrorState, SkeletonRows } from "./states";

/** What an RTK Query hook returns. */
export interface Query<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
  skeleton?: ReactNode;
  /** Goes on showing the last result while one for new arguments loads. */
  keepPrevious?: boolean;
}

/** What was fetched before outlives a failed refresh, unless the server says it is gone or barred. */
export function usableData<Data>(query: Query<Data>, keepPrevious = false): Data | undefined {
  if (query.error && isWithdrawn(failureOf(query.error, "en"))) return undefined;
  return keepPrevious && query.isFetching ? query.data : query.currentData;
}

/** A skeleton, an error with its way out, or the data. */
export function QueryView<Data>({
  query,
  children,
  skeleton,
  keepPrevious,
}: QueryViewProps<Data>): ReactNode {
  const data = usableData(query, keepPrevious);
  if (data !== undefined) return children(data);
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <SkeletonRows />;
}
