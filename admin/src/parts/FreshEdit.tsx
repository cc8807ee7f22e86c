import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { Edit, Loading, useEditContext, type EditProps } from "react-admin";

const NO_REFETCH = { refetchOnWindowFocus: false, refetchOnReconnect: false };

function OnceFetched({ children }: PropsWithChildren): ReactNode {
  const { isFetching } = useEditContext();
  const [fetched, setFetched] = useState(false);
  if (!fetched && !isFetching) setFetched(true);
  return fetched ? children : <Loading />;
}

/**
 * react-admin resets a form whenever its record changes, which would wipe what was typed. So this
 * waits for the fresh record, and doesn't fetch it again by itself.
 */
export function FreshEdit({ children, ...props }: EditProps): ReactElement {
  return (
    <Edit {...props} queryOptions={NO_REFETCH}>
      <OnceFetched>{children}</OnceFetched>
    </Edit>
  );
}
