import { useState } from "react";
import { usableData, type Query } from "../QueryView";

/**
 * The query for what a form edits. Its first fresh answer is held, so that no later refetch, such
 * as one refused because the session has ended, can take the form and its text away.
 */
export function useFormStart<Data>(query: Query<Data>): Query<Data> {
  const [start, setStart] = useState<Data>();
  const fresh = query.isFetching ? undefined : usableData(query);
  if (start === undefined && fresh !== undefined) setStart(fresh);
  const error = start === undefined ? query.error : undefined;
  return { ...query, data: start, currentData: start, error };
}
