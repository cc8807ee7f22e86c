import { TablePagination } from "@mui/material";
import type { ReactElement } from "react";
import { useListPaginationContext, useTranslate } from "react-admin";

const UNCOUNTED = -1;

/** Shows the page's number, since the server doesn't count a list's rows. */
export function PageControls(): ReactElement {
  const translate = useTranslate();
  const { page, perPage, hasNextPage, setPage, setPerPage } = useListPaginationContext();
  return (
    <TablePagination
      component="div"
      count={UNCOUNTED}
      page={page - 1}
      rowsPerPage={perPage}
      onPageChange={(_, index) => setPage(index + 1)}
      onRowsPerPageChange={({ target }) => setPerPage(Number(target.value))}
      labelRowsPerPage={translate("ra.navigation.page_rows_per_page")}
      labelDisplayedRows={() => translate("ra.navigation.current_page", { page })}
      getItemAriaLabel={(button) => translate(`ra.navigation.${button}`)}
      slotProps={{ actions: { nextButton: { disabled: !hasNextPage } } }}
    />
  );
}
