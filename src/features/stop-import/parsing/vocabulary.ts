/** The words by which unlabelled text is told apart. They are hints, and none is required. */

function createWordPattern(words: string): string {
  return `\\b(?:${words.trim().split(/\s+/).join('|').replace(/_/g, ' ')})\\b`;
}

const RELATION_WORDS =
  'near opposite opp behind beside adjacent around inside off next_to close_to in_front';

const ADDRESS_WORDS = `
  road rd street avenue ave lane close crescent highway junction jct jnc roundabout circle estate
  estates community comm house hse plot block flat flats apartment apt floor room gate building
  mall market station stop school college university campus hostel hall hotel hospital clinic
  church mosque bank office plaza tower towers park barrier town village residential ridge hills
  zongo east west north south new old`;

const AREA_NAMES = `
  accra tema kumasi takoradi tamale cape_coast kasoa osu labone labadi cantonments legon madina
  adenta spintex teshie nungua sakumono lashibi ashaiman dansoman kaneshie lapaz achimota dome
  haatso kwabenya dzorwulu tesano abeka adabraka airport weija mallam gbawe ablekuma awoshie
  pokuase amasaman taifa nima darkuman adum bantama asokwa ahodwo knust ayeduase tafo suame
  oyarifa oyibi abokobi ashongman agbogba adjiringanor ogbojo shiashie okponglo frafraha pantang
  amrahia dodowa kpone dawhenya afienya prampram klagon baatsona ofankor sowutuom kwashieman odorkor
  bubuashie mataheko mamprobi chorkor korle jamestown kokomlemle kotobabi maamobi alajo abelemkpe
  kisseman anyaa bortianor kokrobite ejisu santasi kwadaso atonsu ayigya asafo nhyiaeso oforikrom`;

const PERSON_WORDS = `
  mr mrs ms miss dr madam maame auntie aunty uncle sister sis bro pastor rev alhaji hajia nana nii
  naa kwasi kwesi akwasi kojo kwadwo kwabena kobina kobby kwaku kweku yaw ekow kofi fiifi kwame
  akosua esi adwoa adjoa abena araba akua ekua yaa afua efua afia ama mensah owusu boateng asante
  osei appiah addo agyeman amoah ofori tetteh quaye mohammed ibrahim abdul`;

const PRODUCT_WORDS = `
  jollof waakye banku kenkey fufu rice chicken tilapia fish soup pizza burger shawarma cake cakes
  bread sobolo juice drinks pack packs box boxes bottle bottles pcs pair pairs dress dresses shirt
  shirts shoes sneakers bag bags wig wigs perfume cream soap fabric medicine drugs groceries parcel
  size slides slippers sandals jeans trousers`;

const RELATION_PREFIX = new RegExp(`^${createWordPattern(RELATION_WORDS)}`, 'i');
const ADDRESS_WORD = new RegExp(createWordPattern(`${RELATION_WORDS} ${ADDRESS_WORDS}`), 'i');
const AREA_NAME = new RegExp(
  `(?:\\b(?:east|west|north|south) )?${createWordPattern(AREA_NAMES)}`,
  'i',
);
const PERSON_WORD = new RegExp(createWordPattern(PERSON_WORDS), 'i');
const PRODUCT_WORD = new RegExp(createWordPattern(PRODUCT_WORDS), 'i');
const QUANTITY = /^\d{1,2} ?[x×] ?[a-z]|\b[x×] ?\d{1,2}$/i;
const LEADING_COUNT = /^\d{1,2} [a-z]/;
const INSTRUCTION_PREFIX =
  /^(?:please|pls|plz|kindly|call|text|leave|give|ask|ring (?:the|me)|knock|do not|don['’]?t|no (?:pepper|onions?|calls?)|deliver|bring|before|after \d|by \d|free delivery|urgent|fragile|handle|i|i['’](?:ll|m)|she|he|they)\b/i;
const DATE_OR_TIME =
  /^(?:\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}|\d{1,2}(?:[:.]\d\d)? ?[ap]m|\d{1,2}:\d\d)\b/i;
const NUMBERED_ADDRESS_WORD =
  /(?:\b(?:community|comm?|c|house|hse|no|number|block|blk|plot|flat|apartment|apt|room|rm|floor|suite|unit|shop|store|gate|door|site|phase|zone|sector|lane|street|road|pillar|mile|km|terminal|ward|line|hall|point)[.:]?|#)$/i;

/** Positive for text that reads like an address, negative for a person, 0 when nothing tells. */
export function getAddressScore(text: string): number {
  const isAddress = ADDRESS_WORD.test(text) || AREA_NAME.test(text) || /\d/.test(text);
  return Number(isAddress) - Number(PERSON_WORD.test(text));
}

/** True for "near the mall" or "blue gate", which add to an address instead of starting one. */
export function isAddressDetail(text: string): boolean {
  return (
    RELATION_PREFIX.test(text) ||
    (ADDRESS_WORD.test(text) && !AREA_NAME.test(text) && !PERSON_WORD.test(text))
  );
}

export function containsAreaName(text: string): boolean {
  return AREA_NAME.test(text);
}

/** Returns where an address begins in "Ama Owusu East Legon", or -1. */
export function findAddressStart(text: string): number {
  const prepositionIndex = text.search(/ (?:at|@) /i);
  return prepositionIndex >= 0 ? prepositionIndex : text.search(AREA_NAME);
}

export function isItemText(text: string): boolean {
  if (ADDRESS_WORD.test(text) || AREA_NAME.test(text) || PERSON_WORD.test(text)) return false;
  return QUANTITY.test(text) || PRODUCT_WORD.test(text) || LEADING_COUNT.test(text);
}

export function isInstructionText(text: string): boolean {
  return INSTRUCTION_PREFIX.test(text) || DATE_OR_TIME.test(text);
}

/** True when a number after `text` is part of the address, as after "Community" or "House No.". */
export function expectsAddressNumber(text: string): boolean {
  return NUMBERED_ADDRESS_WORD.test(text);
}

export function startsWithStreet(text: string): boolean {
  return /^(?:\S+ ){1,3}(?:road|rd|street|st|avenue|ave|lane|close|crescent|link|drive)\b/i.test(
    text,
  );
}
