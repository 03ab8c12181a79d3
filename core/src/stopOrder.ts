/**
 * The order of stops that makes the shortest walk from place 0, ending anywhere. `metres[a][b]` is
 * the distance between places; the result lists places 1 and up. Exact (Held-Karp), which 15 stops
 * can afford.
 */
export function shortestOrder(metres: readonly (readonly number[])[]): number[] {
  const stops = metres.length - 1;
  const between = Float64Array.from(metres.slice(1).flatMap((row) => row.slice(1)));
  const everyStop = (1 << stops) - 1;
  // For a set of visited stops and the stop one stands at: the least that is left to walk.
  const remaining = new Float64Array((everyStop + 1) * stops);
  const bestNext = new Uint8Array(remaining.length);
  const lowestStop = (set: number) => 31 - Math.clz32(set & -set);

  for (let visited = everyStop - 1; visited > 0; visited--) {
    for (let heres = visited; heres; heres &= heres - 1) {
      const here = lowestStop(heres);
      let least = Infinity;
      for (let nexts = everyStop ^ visited; nexts; nexts &= nexts - 1) {
        const next = lowestStop(nexts);
        const length =
          between[here * stops + next]! + remaining[(visited | (1 << next)) * stops + next]!;
        if (length < least) {
          least = length;
          bestNext[visited * stops + here] = next;
        }
      }
      remaining[visited * stops + here] = least;
    }
  }

  const totals = metres[0]!
    .slice(1)
    .map((first, stop) => first + remaining[(1 << stop) * stops + stop]!);
  const order: number[] = [];
  for (let here = totals.indexOf(Math.min(...totals)), visited = 0; order.length < stops;) {
    order.push(here + 1);
    visited |= 1 << here;
    here = bestNext[visited * stops + here]!;
  }
  return order;
}
