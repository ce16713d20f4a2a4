import { createHash } from "node:crypto";

/** Random choices that are the same for the same seed. */
export function createChance(seed) {
  let draws = 0;
  const hex = () => createHash("md5").update(`${seed}:${draws++}`).digest("hex");
  const fraction = () => parseInt(hex().slice(0, 8), 16) / 2 ** 32;
  const below = (limit) => Math.floor(fraction() * limit);
  return {
    hex,
    below,
    happens: (odds) => fraction() < odds,
    pick: (items) => items[below(items.length)],
  };
}
