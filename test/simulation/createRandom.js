import { hash } from 'node:crypto';

/** Returns random choices that are the same for the same `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawHex() {
    drawCount += 1;
    return hash('md5', `${seed}:${drawCount}`);
  }
  const drawFraction = () => parseInt(drawHex().slice(0, 8), 16) / 2 ** 32;
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  const pickItem = (items) => items[drawInteger(0, items.length - 1)];

  return {
    drawInteger,
    /** Returns undefined for no `items`. */
    pickItem,
    /** `choices` is `[[integer weight, value]]`. */
    pickWeighted: (choices) => pickItem(choices.flatMap(([weight, value]) => Array(weight).fill(value))),
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    drawId: () => drawHex().replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
