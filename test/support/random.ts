import { randomLcg } from "d3-random";

/** A seeded source of numbers from 0 to 1. */
export function createRandom(seed: number): () => number {
  return randomLcg(seed * 7919 + 104_729);
}
