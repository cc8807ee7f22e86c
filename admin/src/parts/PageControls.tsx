import type { ReactElement } from "react";
import { Pagination, useTranslate } from "react-admin";

/** Shows the page's number, since the server doesn't count a list's rows. */
export function PageControls(): ReactElement {
  const translate = useTranslate();
  return (
    <Pagination
      labelDisplayedRows={({ page }) => translate("ra.navigation.current_page", { page: page + 1 })}
    />
  );
}
