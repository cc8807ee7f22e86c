/** Seeded chance, so that the sample is the same on every machine. */
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from "@hotel-invest/common";
import { randomLcg, randomNormal } from "d3-random";

/** `bearing` is in radians. */
export function moved({ lat, lng }: Point, km: number, bearing: number): Point {
  const degrees = km / KM_PER_DEGREE;
  const round = (value: number): number => Math.round(value * 1e6) / 1e6;
  return {
    lat: round(lat + degrees * Math.cos(bearing)),
    lng: round(lng + (degrees * Math.sin(bearing)) / Math.cos(lat * RADIANS_PER_DEGREE)),
  };
}

export class Dice {
  private readonly next: () => number;
  private readonly normal: () => number;

  constructor(seed: number) {
    // Neighbouring seeds, such as city codes, would otherwise start with nearly equal rolls.
    this.next = randomLcg(Math.abs(Math.sin(seed) * 1e4) % 1);
    this.normal = randomNormal.source(this.next)();
  }

  between(low: number, high: number): number {
    return low + this.next() * (high - low);
  }

  /** Both ends included. */
  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  /** A factor near 1, off by about `spread`. */
  wobble(spread: number): number {
    return Math.exp(this.normal() * spread);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.whole(0, items.length - 1)];
  }

  /** Like `pick`, but the first items come up far more often than the last. */
  favourite<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.next() ** 2.6 * items.length)];
  }

  /** `shares` add up to 1. */
  weighted<Key extends string>(shares: Record<Key, number>): Key {
    const keys = Object.keys(shares) as Key[];
    let roll = this.next();
    return keys.find((key) => (roll -= shares[key]) < 0) ?? keys[0];
  }

  bearing(): number {
    return this.between(0, 2 * Math.PI);
  }
}
