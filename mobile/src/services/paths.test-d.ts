/** Run by the type check, which fails if a line that expects an error has none. */
import { pathPart } from "@hotel-invest/common";
import { router } from "expo-router";
import { http } from "./http";
import { ROUTES } from "./routes";

declare const id: string;

router.push(ROUTES.reportPlan(id));
// @ts-expect-error -- no such screen
router.push("/setings");
// @ts-expect-error -- no such screen below a report
router.push(`/reports/${id}/plans`);
// @ts-expect-error -- the id is missing
router.push({ pathname: "/reports/[id]", params: {} });

void http.request({ method: "DELETE", url: `/listings/${pathPart(id)}` });
// @ts-expect-error -- no such path
void http.request({ url: "/listing" });
// @ts-expect-error -- no such path below a listing
void http.request({ url: `/listings/${pathPart(id)}/photos` });
// @ts-expect-error -- the path doesn't take this method
void http.request({ method: "DELETE", url: "/brands" });
// @ts-expect-error -- the id is not encoded
void http.request({ url: `/listings/${id}` });
