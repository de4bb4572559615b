// The ingest stores these keys and a search compares with them. A change takes effect with the next weekly ingest.

/** Keeps an index row below PostgreSQL's limit. The FCC's longest name field has 200 characters. */
const MAX_NAME_KEY_LENGTH = 300;
/** The FCC cuts a city at 20 characters, of which up to three are spaces. */
const MAX_CITY_KEY_LENGTH = 17;

/** U+0092 is the Windows-1252 apostrophe decoded as Latin-1. */
const APOSTROPHES = /['`´‘’ʻʼ′＇\u0092]/g;
/** Every other character, such as `%`, `_` or `\`, is part of a word. */
const SEPARATORS = /[\s\p{Cc}\p{Cs}\p{Pd}\p{Ps}\p{Pe}\p{Pi}\p{Pf}.,;:"/]+/u;
const UNDECOMPOSED_LETTERS: Record<string, string> = {
  Æ: 'AE',
  Œ: 'OE',
  Ø: 'O',
  Ð: 'D',
  Đ: 'D',
  Ł: 'L',
  Þ: 'TH',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(UNDECOMPOSED_LETTERS).join('')}]`, 'g');

const EXPANSIONS = new Map(
  Object.entries({ ST: 'SAINT', STE: 'SAINTE', FT: 'FORT', MT: 'MOUNT', '&': 'AND' }),
);
const SYNONYMS = new Map([...EXPANSIONS, ...[...EXPANSIONS].map(([short, long]) => [long, short] as const)]);
const CITY_EXPANSIONS = new Map([
  ...EXPANSIONS,
  ...Object.entries({
    BCH: 'BEACH',
    CTR: 'CENTER',
    HTS: 'HEIGHTS',
    JCT: 'JUNCTION',
    SPGS: 'SPRINGS',
    TWP: 'TOWNSHIP',
  }),
]);
const PARTICLES = /\b(D[AEIU]?|DE[LNR]|L[AE]|MAC|O|V[AO]N) /g;
const DIRECTIONS = new Map(Object.entries({ N: 'NORTH', E: 'EAST', S: 'SOUTH', W: 'WEST' }));

/** These match the nine names and cities in ten that need no Unicode folding. */
const PLAIN_NAME = /^([A-Z]+)(?: (JR|SR|III?))?, ([A-Z]+)( [A-Z])?$/;
const PLAIN_CITY = /^[A-Z]+(?: [A-Z]+)*$/;
/** No abbreviation has five letters. */
const ONE_WORD_CITY = new RegExp(`^[A-Z]{5,${MAX_CITY_KEY_LENGTH}}$`);

interface NameKey {
  key: string;
  /** The length of the longest prefix that the key's first word shares with that of an earlier key. */
  sharedPrefixLength: number;
}

/** Splits into upper-case words without accents or apostrophes. "Mc Donald" is one word. */
function splitWords(text: string): string[] {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => UNDECOMPOSED_LETTERS[letter]!)
    .replace(/\bMC +(?=[A-Z])/g, 'MC')
    .replaceAll('&', ' & ')
    .split(SEPARATORS)
    .filter(Boolean);
}

/** Returns the same key for "St. Paul" and "Saint Paul", and for "La Grange" and "LaGrange". */
export function buildCityKey(city: string): string {
  const upperCaseCity = city.toUpperCase();
  if (ONE_WORD_CITY.test(upperCaseCity)) return upperCaseCity;
  const words = PLAIN_CITY.test(upperCaseCity) ? upperCaseCity.split(' ') : splitWords(city);
  let key = '';
  for (const word of words) {
    const direction = key === '' && words.length > 1 ? DIRECTIONS.get(word) : undefined;
    key += direction ?? CITY_EXPANSIONS.get(word) ?? word;
  }
  return key.slice(0, MAX_CITY_KEY_LENGTH);
}

/** Returns the other words that people type for `name`: DELACRUZ, SMITHJONES, O and BRIEN, SAINT for ST. */
function listAlternativeWords(name: string, words: string[]): string[] {
  const lastName = /^([^,]+?)(?: (?:JR|SR|[IV]+)\.?)?,/i.exec(name)?.[1] ?? '';
  const alternatives = [
    ...[lastName, ...name.split(' ').filter((part) => /\w[^\w,]+\w/.test(part))].map((part) =>
      splitWords(part).join(''),
    ),
    ...splitWords(name.replace(APOSTROPHES, ' ')),
    ...words.map((word) => SYNONYMS.get(word) ?? ''),
  ];
  return [...new Set(alternatives)].filter((word) => word && !words.includes(word));
}

function buildRotations(words: string[], ending: string): NameKey[] {
  return words.map((word, index) => {
    let key = word;
    let sharedPrefixLength = 0;
    for (let otherIndex = 0; otherIndex < words.length; otherIndex++) {
      const otherWord = words[otherIndex]!;
      if (otherIndex !== index) key += ` ${otherWord}`;
      if (otherIndex >= index) continue;
      let length = 0;
      while (length < word.length && word[length] === otherWord[length]) length++;
      sharedPrefixLength = Math.max(sharedPrefixLength, length);
    }
    return { key: (key + ending).slice(0, MAX_NAME_KEY_LENGTH), sharedPrefixLength };
  });
}

/** Returns one key for each word of `name` but a middle initial: that word, followed by all the others. */
export function buildNameKeys(name: string): NameKey[] {
  const plain = PLAIN_NAME.exec(name.toUpperCase());
  if (plain)
    return buildRotations(
      plain[2] ? [plain[1]!, plain[3]!, plain[2]] : [plain[1]!, plain[3]!],
      plain[4] ?? '',
    );
  const words = splitWords(name);
  const alternatives = listAlternativeWords(name, words);
  const middleInitial = /, \S.* [A-Za-z]\.?$/.test(name) && words.length > 2 ? ` ${words.pop()!}` : '';
  return buildRotations([...words, ...alternatives], middleInitial);
}

/**
 * Returns one or two word lists for a typed name: "De Luca" is also DELUCA. A name matches when each word of a list
 * starts a different word of it. The longest word is first, because it is the most selective.
 */
export function parseNameQuery(text: string): string[][] {
  const spacedName = splitWords(text).join(' ');
  const spellings = new Set([spacedName, spacedName.replace(PARTICLES, '$1')]);
  return [...spellings]
    .filter(Boolean)
    .map((spelling) => spelling.split(' ').sort((a, b) => b.length - a.length || (a < b ? -1 : 1)));
}
