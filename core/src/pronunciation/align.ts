/** Indexes into the two lists. One is missing where an item was dropped or added. */
type Step = { target?: number; heard?: number; isMatch: boolean };

type Path = { edits: number; matches: number; steps: Step[] };

function extend({ edits, matches, steps }: Path, step: Step): Path {
  return {
    edits: edits + Number(!step.isMatch),
    matches: matches + Number(step.isMatch),
    steps: [...steps, step],
  };
}

/** Lines two lists up with the fewest edits and, among such ways, the most matches. */
export function align(target: string[], heard: string[]): Step[] {
  const start: Path = { edits: 0, matches: 0, steps: [] };
  let above: Path[] = [];

  for (let t = -1; t < target.length; t++) {
    const row: Path[] = [];
    for (let h = -1; h < heard.length; h++) {
      const ways: [Path | undefined, Step][] = [
        [above[h], { target: t, heard: h, isMatch: target[t] === heard[h] }],
        [above[h + 1], { target: t, isMatch: false }],
        [row[h], { heard: h, isMatch: false }],
      ];
      const [best = start] = ways
        .flatMap(([path, step]) => (path ? extend(path, step) : []))
        .sort((a, b) => a.edits - b.edits || b.matches - a.matches);
      row.push(best);
    }
    above = row;
  }
  return (above.at(-1) ?? start).steps;
}
