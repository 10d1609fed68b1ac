import { normalizeText } from './normalize-text';

interface SearchableClient {
  name: string;
  /** In E.164. */
  phone: string | null;
  email: string | null;
}

interface SearchTexts {
  /** The normalized name, with a space before each word. */
  nameText: string;
  /** `nameText`, the e-mail address and each notation of the phone number. */
  fullText: string;
}

export type ClientSearchIndex<Client> = readonly (SearchTexts & { client: Client })[];

// The index is rebuilt whenever one client changes. The other clients keep their identity, and so their texts.
const searchTextsByClient = new WeakMap<SearchableClient, SearchTexts>();

/** Prepares `clients` for `searchClients`, sorted by name. */
export function createClientSearchIndex<Client extends SearchableClient>(
  clients: readonly Client[],
): ClientSearchIndex<Client> {
  // Sorting first allocates the texts in the order that a search reads them, which avoids CPU cache misses.
  return clients
    .map((client) => ({ client, sortKey: searchTextsByClient.get(client)?.nameText ?? createNameText(client.name) }))
    .sort((first, second) => compareCodeUnits(first.sortKey, second.sortKey))
    .map(({ client }) => ({ client, ...getSearchTexts(client) }));
}

/** Lists the clients that match every word of `query`. Those with a word in their name that starts with it are first. */
export function searchClients<Client>(index: ClientSearchIndex<Client>, query: string): Client[] {
  const terms = parseQuery(query);
  const wordPrefix = ` ${terms[0]}`;
  const prefixMatches: Client[] = [];
  const otherMatches: Client[] = [];

  for (const { client, nameText, fullText } of index) {
    if (!terms.every((term) => fullText.includes(term))) continue;
    const matches = nameText.includes(wordPrefix) ? prefixMatches : otherMatches;
    matches.push(client);
  }
  return prefixMatches.concat(otherMatches);
}

function parseQuery(query: string): string[] {
  const text = normalizeSearchText(query);
  const isPhoneNumber = /\d/.test(text) && !/[a-z@]/.test(text);
  if (!isPhoneNumber) return text.split(' ');

  const withoutTrunkPrefix = text.replace(/[^\d+]/g, '').replace(/^(\+|00)310/, '0031');
  return [withoutTrunkPrefix.replace('+', '00')];
}

function getSearchTexts(client: SearchableClient): SearchTexts {
  const searchTexts = searchTextsByClient.get(client) ?? createSearchTexts(client);
  searchTextsByClient.set(client, searchTexts);
  return searchTexts;
}

function createSearchTexts({ name, phone, email }: SearchableClient): SearchTexts {
  const nameText = createNameText(name);
  const phoneNotations = phone ? [phone.replace('+', '00'), phone.replace('+31', '0')] : [];
  return { nameText, fullText: [nameText, normalizeSearchText(email ?? ''), ...phoneNotations].join(' ') };
}

function createNameText(name: string): string {
  return ` ${normalizeSearchText(name)}`;
}

// An iPhone types a curly apostrophe.
function normalizeSearchText(text: string): string {
  return normalizeText(text.replace(/['‘’]/g, ''));
}

// The texts are already normalized, so the much slower localeCompare is not needed.
function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
