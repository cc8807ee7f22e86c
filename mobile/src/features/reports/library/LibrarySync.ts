import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect } from "react";
import { shallowEqual } from "react-redux";
import { useAppDispatch, useAppSelector, useUser } from "@/redux/hooks";
import { useReportCopiesQuery, useReportIndexSyncQuery } from "../reports.api";
import { selectIsKept, selectLibrary, storeIndex } from "./library";

/** Fetches the list of reports on starting, reconnecting and coming to the front, and stores it. */
export function LibrarySync(): null {
  const dispatch = useAppDispatch();
  const reports = useAppSelector((state) => selectLibrary(state)?.reports);
  const keptIds = useAppSelector(
    (state) => reports?.filter((report) => selectIsKept(state, report)).map(({ id }) => id),
    shallowEqual,
  );
  const { currentData: synced } = useReportIndexSyncQuery(useUser()?.id ?? skipToken, {
    refetchOnFocus: true,
  });
  // Only a list that the server has confirmed may cause a copy to be removed.
  useReportCopiesQuery(synced && keptIds ? keptIds : skipToken, {
    refetchOnFocus: true,
    refetchOnMountOrArgChange: true,
  });
  useEffect(() => void dispatch(storeIndex), [dispatch, reports]);
  return null;
}
