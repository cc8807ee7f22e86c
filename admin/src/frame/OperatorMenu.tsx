import type { ReactElement } from "react";
import { useGetIdentity, UserMenu } from "react-admin";

/** Named by what it shows, so that it can be asked for by voice. */
export const OperatorMenu = (): ReactElement => (
  <UserMenu label={useGetIdentity().identity?.fullName} />
);
