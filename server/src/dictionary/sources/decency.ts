import { LRUCache } from 'lru-cache';
import { englishDataset, RegExpMatcher } from 'obscenity';

const SEXUAL =
  /\b(sex(y|ual\w*)?|intercourse|copulat\w*|genital\w*|testicles?|erection|erotic|prostitut\w*|brothels?|naked|nude|virgin\w*|condoms?|breasts|horny|(make|makes|made|making) love|sle(ep|pt|eping) with)\b/i;
const GRIM =
  /\b(kill\w*|murder\w*|suicid\w*|die[sd]?|dying|dead(ly)?|deaths?|corpses?|tortur\w*|massacre\w*|genocide|assassin\w*|terroris\w*|nazis?|hitler|slaves?|shot|shoot(s|ing)?|stab(s|bed|bing)?|strangl\w*|drown\w*|hanged|behead\w*|executed|guns?|bomb\w*|cancer|abus\w*|molest\w*|kidnap\w*|cocaine|heroin|idiots?|stupid|morons?|damn\w*|hell|crap\w*|farts?)\b/i;

const PREFIX = /^(mother|bull|dumb)?$/;
const SUFFIX = /^(e?s|e?d|e|(at)?ion|ing|ers?|t?y|holes?|heads?)?$/;
const REMEMBERED_WORDS = 100_000;

const obscenities = new RegExpMatcher(englishDataset.build());
const verdicts = new LRUCache<string, boolean>({
  max: REMEMBERED_WORDS,
  memoMethod: isObsceneWord,
});

/** The matcher also finds its words inside others, as in "cucumber" and "cockpit". */
function isObsceneWord(word: string): boolean {
  return obscenities
    .getAllMatches(word)
    .some(
      ({ startIndex, endIndex }) =>
        PREFIX.test(word.slice(0, startIndex)) && SUFFIX.test(word.slice(endIndex + 1)),
    );
}

export function isCoarse(english: string): boolean {
  const words = english.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  return SEXUAL.test(english) || words.some((word) => verdicts.memo(word));
}

export function isGrim(english: string): boolean {
  return GRIM.test(english);
}
