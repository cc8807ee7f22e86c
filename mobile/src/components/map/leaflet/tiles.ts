/** The operator's street tiles. */
import { toGcj02, toWgs84 } from "@hotel-invest/common";
import { SUBDOMAIN_RANGE, type TileDatum } from "@hotel-invest/common/geo";
import L from "leaflet";
import { MAX_ZOOM } from "../geometry";

function subdomainsIn(url: string): string[] {
  const [, first = "a", last = "c"] = SUBDOMAIN_RANGE.exec(url) ?? [];
  const [from, to] = [first, last].map((name) => parseInt(name, 36)).sort((a, b) => a - b);
  return Array.from({ length: to - from + 1 }, (_, step) => (from + step).toString(36));
}

export const tileLayer = (url: string, zIndex: number): L.Layer =>
  L.tileLayer(url.replace(SUBDOMAIN_RANGE, "{s}"), {
    subdomains: subdomainsIn(url),
    maxZoom: MAX_ZOOM,
    zIndex,
  });

/** Leaflet takes a credit as HTML. */
export function creditLayer(credit: string): L.Layer {
  const holder = L.DomUtil.create("span");
  holder.textContent = credit;
  return L.layerGroup([], { attribution: holder.innerHTML });
}

const { SphericalMercator } = L.Projection;

/** Positions stay in GCJ-02. Over tiles in WGS-84, each is drawn where those tiles have it. */
export const PROJECTIONS: Record<TileDatum, L.CRS> = {
  gcj02: L.CRS.EPSG3857,
  wgs84: L.extend({}, L.CRS.EPSG3857, {
    projection: {
      bounds: SphericalMercator.bounds,
      project: (point: L.LatLng) => SphericalMercator.project(toWgs84(point)),
      unproject: (at: L.Point) => L.latLng(toGcj02(SphericalMercator.unproject(at), "wgs84")),
    },
  }),
};
