/** Fields whose name on the command line is too terse to show. */
const TITLES: Record<string, string> = {
  id: "Hotel ID",
  hotel_id: "Hotel ID",
  lng: "Longitude",
  lat: "Latitude",
  location: "Longitude, latitude",
  lat_lng: "Latitude, longitude",
  dim: "Breakdown",
  sold: "Nights sold",
  available: "Nights available",
  hourly_sold: "Hourly stays",
};

/** What the console and the importer's messages call a field in English. */
export const fieldTitle = (name: string): string =>
  TITLES[name] ??
  name
    .replace(/(\d)_(\d)/, "$1–$2")
    .replaceAll("_", " ")
    .replace(/^./, (first) => first.toUpperCase());
