function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

const WORD_VARIANTS: Record<string, string[]> = {
  avenue: ['ave', 'av'],
  centre: ['center', 'ctr'],
  community: ['comm', 'com', 'cmty'],
  crescent: ['cres'],
  estate: ['estates'],
  government: ['govt'],
  hill: ['hills'],
  hospital: ['hosp'],
  international: ['intl', 'int'],
  junction: ['junc', 'jct', 'jnc', 'jxn', 'jn'],
  link: ['lk'],
  market: ['mkt'],
  presbyterian: ['presby'],
  road: ['rd'],
  school: ['sch'],
  station: ['stn'],
  // "St" abbreviates both words, so all three forms must be equal.
  street: ['st', 'str', 'saint'],
  university: ['uni', 'univ'],
  1: ['one'],
  2: ['two'],
  3: ['three'],
  4: ['four'],
  5: ['five'],
  6: ['six'],
  7: ['seven'],
  8: ['eight'],
  9: ['nine'],
  10: ['ten'],
  11: ['eleven'],
  12: ['twelve'],
};

export const CANONICAL_WORDS: ReadonlyMap<string, string> = new Map(
  Object.entries(WORD_VARIANTS).flatMap(([canonicalWord, variants]) =>
    variants.map((variant) => [variant, canonicalWord] as const),
  ),
);

export const STOP_WORDS = createWordSet('the of and');

/** Words that relate an address to a place and are not part of its name. */
export const CONNECTOR_WORDS = createWordSet(`
  across adj adjacent after along around at before behind beside by close deliver from front in
  infront inside just near next nr off on opp opposite outside to
`);

export const ROAD_WORDS = createWordSet(
  'avenue boulevard bypass crescent drive highway lane link loop motorway road street',
);

/** Beside a neighbourhood's name, these words make it another one: "New Legon" is not Legon. */
export const QUALIFIER_WORDS = createWordSet('east hill lower new north old south upper west');

/** Words that describe many places. A name that consists only of these identifies none. */
const GENERIC_WORDS = createWordSet(`
  academy adventist anglican apartment apostolic area assemblies assembly atm back bank baptist bar
  barracks barrier base basic beach big black block blue border bridge brown building bus cafe
  camp campus catholic cemetery central centre chapel chemical chemist chief chiefs chop church
  city clinic cold college community company complex container corner court cream curve day
  district down entrance estate express fast field filling fire first flat flats floor food fuel
  garden gardens gas gate general ghana god government green ground guest guesthouse gutter hall
  health high hill home hospital hostel hotel house hse international islamic jhs joint junction
  junior kiosk last library light lodge lorry main mall mango market mart maternity medical
  methodist mosque municipal my new no number office old orange overhead palace park pentecost
  petrol pharmacy pink place plaza plot point police polyclinic post presbyterian primary pub
  public pump quarters railway rank red residence residential restaurant roman room roundabout
  salon school sda second secondary senior shop shs side signboard site small spot stadium station
  stop store storey stores supermarket taxi terminal third toilet top tower town traffic
  transformer tree under university village wall washing bay water white work yard yellow
  east west north south a b c d
`);

/** Returns true when `word` cannot tell one place from another. */
export function isCommonWord(word: string): boolean {
  return GENERIC_WORDS.has(word) || CONNECTOR_WORDS.has(word) || ROAD_WORDS.has(word);
}

const SYNONYMS_BY_CATEGORY = new Map([
  ['bus_stop', createWordSet('bus junction station')],
  ['fuel', createWordSet('filling petrol station')],
  ['supermarket', createWordSet('shop store')],
]);

/** Returns true when `word` says what kind of place `category` is, as in "Shell filling station". */
export function isCategoryWord(word: string, category: string): boolean {
  return word === category || (SYNONYMS_BY_CATEGORY.get(category)?.has(word) ?? false);
}
