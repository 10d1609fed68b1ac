const NUMBERS = [-1, 0, 1, 5, 480, 100_000, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, 1e-9];
const DATES = ['0000-00-00', '1999-12-31', '2000-01-01', '2027-02-29', '2027-10-31', '2099-12-31', '9999-12-31'];
const DATE_TIMES = [
  '2000-01-01T00:00+14:00',
  // The first of these two does not exist in Amsterdam, and the second occurs twice.
  '2028-03-26T02:30',
  '2027-10-31T02:30',
  '2027-06-08T10:00:00.999999999Z',
  '2027-06-08T23:59:60Z',
  '2099-12-31T23:59-14:00',
  '+275760-09-13T00:00Z',
];
const TIMES = ['00:00', '23:59', '24:00', '24:01', '99:99'];
const IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'];
const TEXTS = ['', ' ', '__proto__', `'"\\%_<&>`, 'a\r\nb', '\u202e\u0301\uffff', '💇'.repeat(50)];
const ANY_TYPE = [null, undefined];

/** Lists boundary values of the kind of `sampleValue`. Some are valid, so they also reach the handler and its SQL. */
export function listExtremeValues(sampleValue) {
  return [...listValuesOfSameKind(sampleValue), ...ANY_TYPE];
}

function listValuesOfSameKind(value) {
  if (Array.isArray(value)) return [[], [...value, ...value], Array(500).fill(value[0])];
  if (typeof value === 'number') return NUMBERS;
  if (typeof value === 'boolean') return [!value];
  if (typeof value !== 'string') return [{}, []];

  if (/^\d{4}-\d\d-\d\dT/.test(value)) return DATE_TIMES;
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return DATES;
  if (/^\d\d:\d\d$/.test(value)) return TIMES;
  if (/^[\da-f-]{36}$/.test(value)) return [...IDS, value.toUpperCase()];
  if (/^\d+$/.test(value)) return [...NUMBERS.map(String), '9'.repeat(19)];
  return TEXTS;
}
