// prettier-ignore
const CLAUSES = [
  ['My neighbour', 'The young doctor', 'Our teacher', 'A tired traveller', 'Her older brother', 'The baker', 'An old fisherman'],
  ['sold the bicycle', 'wrote a long letter to the mayor', 'lost an umbrella', 'repaired the kitchen window', 'ordered fish', 'found a wallet under a bench in the park', 'missed the ferry', 'painted the garden fence', 'called the police', 'bought flowers for a sick friend', 'sang'],
  ['yesterday', 'before the storm reached the coast', 'last winter', 'while the children were asleep', 'after lunch', 'although nobody had expected it', 'on Sunday', 'during the summer holidays', 'and then went home without saying a word to anyone', 'again', 'early in the morning', 'at midnight', 'because the shops were closed'],
];

/** Gives English sentences of mixed lengths. The first 1,001 all differ, so no cache knows them. */
export function createProse() {
  let count = 0;

  function sentence() {
    count += 1;
    return `${CLAUSES.map((choices) => choices[count % choices.length]).join(' ')}.`;
  }

  /** As many new sentences as fit in a text of this length. */
  function sentences(maxLength: number) {
    const chosen = [];
    while (chosen.join(' ').length <= maxLength) chosen.push(sentence());
    return chosen.slice(0, -1);
  }

  return { sentence, sentences };
}
