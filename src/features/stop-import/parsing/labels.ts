/** What a column header or a "Label:" in a chat says about the value that follows. */
export type LabelKind =
  | 'name'
  | 'phone'
  | 'address'
  | 'houseNumber'
  | 'location'
  | 'latitude'
  | 'longitude'
  | 'amount'
  | 'total'
  | 'due'
  | 'paid'
  | 'paymentStatus'
  | 'fee'
  | 'item'
  | 'quantity'
  | 'instructions'
  /** A detail of the sender, the pickup or the rider, or a number for payments. */
  | 'otherParty'
  | 'ignored';

const LABELS_BY_KIND: Record<LabelKind, string> = {
  name: 'name|first name|firstname|last name|lastname|surname|fullname|contact name|contact person|who',
  phone:
    'phone|telephone|tel|mobile|mob|cell|cellphone|contact|number|no|num|whatsapp|msisdn|ph|digits',
  address:
    'address|addr|address line|location|loc|area|landmark|destination|dropoff|drop off|drop off point|' +
    'deliver to|to|place|street|town|city|suburb|neighbourhood|neighborhood|where|where deliver|' +
    'directions|digital address|gps address|ghanapost|ghanapost gps|ghana post gps|ghanapostgps',
  houseNumber: 'house no|house number|hse no|h no|house|hse|plot|plot no|block|room|flat',
  location:
    'gps|map|maps|map link|maps link|google map|google maps|google maps link|link|pin|coordinates|' +
    'location link|location pin|lat lng|lat long|plus code',
  latitude: 'lat|latitude',
  longitude: 'lng|lon|long|longitude',
  amount: 'amount|amt|price|unit price|cost|value|money|bill|item price|subtotal|ghs|ghc|gh|cedis',
  total: 'total|total amount|total price|total cost|total bill|grand total|amount total',
  due:
    'cod|c o d|cod amount|cash|cash on delivery|pay on delivery|collect|to collect|cash to collect|' +
    'amount to collect|amount due|due|balance|bal|balance due|to pay|amount to pay|pay|owing',
  paid: 'paid|amount paid|deposit|prepaid',
  paymentStatus:
    'payment|payment status|payment method|payment mode|mode of payment|payment type|status',
  fee: 'fee|delivery fee|delivery cost|delivery charge|delivery price|shipping fee',
  item:
    'item|item name|item description|item ordered|description|product|product name|order|' +
    'ordering|package|parcel|food|meal|goods',
  quantity: 'qty|quantity|pcs|pieces|no of item',
  instructions: 'note|instruction|remark|comment|nb|n b|ps|message|time',
  otherParty: 'momo number|momo no|momo name',
  ignored:
    's n|sn|serial|id|order id|order no|order number|ref|invoice|invoice no|date|timestamp|email',
};

const LABEL_KINDS = new Map(
  Object.entries(LABELS_BY_KIND).flatMap(([kind, labels]) =>
    labels.split('|').map((label) => [label, kind as LabelKind] as const),
  ),
);

const PERSON_WORDS = /\b(?:customer|client|recipient|receiver|buyer|consignee|cust)s?\b/g;
const FILLER_WORDS =
  /\b(?:delivery|shipping|full|your|my|the|what|is|are|you|should|we|special|additional|extra|nearest|exact|active|other|alt|alternative|details|info|of|in|s|ghs|ghc|gh|cedis|\d+)\b/g;
const OTHER_PARTY_PREFIX = /^ *(?:sender|pick ?up|rider|driver|vendor|seller)s?\b/;
const NUMBER_SUFFIX = / (?:no|number|num)$/;
const MAX_LABEL_LENGTH = 50;

function findLabelKind(words: string): LabelKind | undefined {
  const label = words.replace(/ +/g, ' ').trim();
  const kind = LABEL_KINDS.get(label) ?? LABEL_KINDS.get(label.replace(/s$/, ''));
  if (kind) return kind;
  const isPhone = label
    .replace(NUMBER_SUFFIX, '')
    .split(' ')
    .every((word) => LABEL_KINDS.get(word) === 'phone');
  return isPhone ? 'phone' : undefined;
}

/** Reads "Customer's Phone No.", "delivery_address", "codAmount" or "Amount (GH₵)". */
export function classifyLabel(text: string): LabelKind | null {
  if (text.length > MAX_LABEL_LENGTH) return null;
  const words = text
    .replace(/\(.*\)/, ' ')
    .replace(/([a-z])(?!App|Post)([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ');
  const withoutFillers = words.replace(FILLER_WORDS, ' ');
  if (OTHER_PARTY_PREFIX.test(withoutFillers)) {
    const detail = withoutFillers.replace(OTHER_PARTY_PREFIX, '');
    return detail.trim() === '' || findLabelKind(detail) ? 'otherParty' : null;
  }
  const subject = withoutFillers.replace(PERSON_WORDS, ' ');
  if (subject.trim() === '' && subject !== withoutFillers) return 'name';
  return findLabelKind(words) ?? findLabelKind(subject) ?? null;
}
