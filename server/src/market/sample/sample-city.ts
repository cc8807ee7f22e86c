/** One city as the sample imagines it: where things cluster, and what each spot is worth. */
import { distanceKm, type Point } from "@hotel-invest/common";
import type { City, Geography } from "../../geo/geography.ts";
import { classOf, type CityClass } from "./city-classes.ts";
import { Dice, moved } from "./dice.ts";
import { landmarksOf, type Landmark } from "./landmarks.ts";

export interface Spot extends Point {
  cityCode: string;
  districtCode: string | null;
}

const PLACING_TRIES = 12;

export class SampleCity {
  readonly dice: Dice;
  readonly grade: CityClass;
  readonly landmarks: Landmark[];
  /** The city's centre, then each district's. */
  readonly centres: Point[];
  /** Its rates and occupancy against others of its class, and their change in a year. */
  readonly fortune: { rate: number; occupancy: number; growth: number };

  constructor(
    readonly city: City,
    readonly geography: Geography,
  ) {
    this.dice = new Dice(Number(city.code));
    this.grade = classOf(city);
    this.landmarks = landmarksOf(city.code);
    // A set, because most districts have their seat at their centre.
    const ofDistricts = new Set(city.districts.flatMap(({ centre, seat }) => [centre, seat]));
    this.centres = [city.centre, ...ofDistricts];
    this.fortune = {
      rate: this.dice.wobble(0.05),
      occupancy: this.dice.wobble(0.04),
      growth: this.dice.between(-0.035, 0.045),
    };
  }

  /** Null outside this city. */
  spotAt(point: Point): Spot | null {
    const location = this.geography.locate(point);
    if (location?.city !== this.city) return null;
    return { ...point, cityCode: this.city.code, districtCode: location.district?.code ?? null };
  }

  /** A spot of this city at `km()` from `hub`, or else the hub itself. */
  private spotBy(hub: Point, km: () => number): Spot {
    for (let tries = 0; tries < PLACING_TRIES; tries++) {
      const spot = this.spotAt(moved(hub, km(), this.dice.bearing()));
      if (spot) return spot;
    }
    const { lat, lng } = hub;
    return this.spotAt({ lat, lng }) ?? { lat, lng, cityCode: this.city.code, districtCode: null };
  }

  within(hub: Point, radiusKm: number): Spot {
    return this.spotBy(hub, () => radiusKm * Math.sqrt(this.dice.between(0, 1)));
  }

  around(hub: Point, typicalKm: number): Spot {
    return this.spotBy(hub, () => typicalKm * this.dice.wobble(0.75));
  }

  /** Anywhere built up: mostly near the centre, else by a landmark or in a district's town. */
  anywhere(): Spot {
    const { dice, city, grade, landmarks, centres } = this;
    if (dice.chance(0.55)) return this.around(city.centre, grade.reachKm * 0.85);
    if (landmarks.length > 0 && dice.chance(Math.min(0.4, landmarks.length / 15))) {
      return this.around(dice.pick(landmarks), 0.8);
    }
    return this.around(dice.pick(centres), Math.sqrt(grade.reachKm) * 0.8);
  }

  /** 1 at the centre, falling to 0. */
  centrality(point: Point): number {
    return Math.exp(-distanceKm(this.city.centre, point) / (this.grade.reachKm * 1.2));
  }

  /** Hotels of outlying towns record less, which also spares the first start many of its rows. */
  isOutlying(point: Point): boolean {
    return this.centrality(point) < 0.03;
  }

  /** From -1 to 1, in patches a few kilometres wide: good and bad quarters at any distance. */
  quarter({ lat, lng }: Point): number {
    return (Math.sin(lat * 61 + lng * 23) + Math.sin(lng * 53 - lat * 17)) / 2;
  }

  /** Room rates here against the national figure. */
  rateAt(point: Point): number {
    const { centreRate, outerRate } = this.grade;
    const byDistance = outerRate + (centreRate - outerRate) * this.centrality(point);
    return byDistance * this.fortune.rate * (1 + 0.08 * this.quarter(point));
  }
}
