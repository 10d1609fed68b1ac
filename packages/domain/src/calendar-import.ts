import { normalizeText } from './normalize-text';

export const EVENT_KINDS = ['appointment', 'timeBlock', 'skipped'] as const;

/** What an event of an imported calendar becomes. */
export type EventKind = (typeof EVENT_KINDS)[number];

const MAX_NAME_WORD_COUNT = 8;
const ABSENCE_PATTERN =
  /\b(\w*pauze|lunch|\w*vakantie|vrij|vrije dag|verlof|gesloten|dicht|afwezig|prive|cursus|tandarts|break|holiday|day off|closed|busy)\b/;

interface NamedRecord {
  name: string;
}

interface TitleMatch<Client, Service> {
  client: Client | undefined;
  service: Service | undefined;
}

interface EventTraits extends TitleMatch<NamedRecord, NamedRecord> {
  title: string;
  canBeAppointment: boolean;
  /** The event is marked as not occupying time, as a birthday is. */
  isTransparent: boolean;
}

/** Finds the client and the service that an event's title names. */
export class TitleMatcher<Client extends NamedRecord, Service extends NamedRecord> {
  private readonly servicesByName: Map<string, Service>;
  /** `null` marks a name that several clients have. */
  private readonly clientsByName = new Map<string, Client | null>();

  constructor(services: readonly Service[]) {
    this.servicesByName = new Map(services.map((service) => [normalizeWords(service.name), service]));
  }

  addClient(client: Client): void {
    const name = normalizeWords(client.name);
    this.clientsByName.set(name, this.clientsByName.has(name) ? null : client);
  }

  matchTitle(title: string): TitleMatch<Client, Service> {
    const text = normalizeWords(title);
    const phrases = listPhrases(text);
    const serviceName = phrases.find((phrase) => this.servicesByName.has(phrase));
    const remainingText = serviceName ? ` ${text} `.replace(` ${serviceName} `, ' ').trim() : text;
    // The client "Piet" is not the "Piet Jansen" of a title, so a name of one word must be all that remains.
    const clientName = phrases.find(
      (phrase) => this.clientsByName.has(phrase) && (phrase.includes(' ') || phrase === remainingText),
    );
    return {
      client: clientName ? (this.clientsByName.get(clientName) ?? undefined) : undefined,
      service: serviceName ? this.servicesByName.get(serviceName) : undefined,
    };
  }
}

export function suggestEventKind({ title, client, service, canBeAppointment, isTransparent }: EventTraits): EventKind {
  if (canBeAppointment && (client || service)) return 'appointment';
  if (ABSENCE_PATTERN.test(normalizeText(title))) return 'timeBlock';
  if (canBeAppointment) return 'appointment';
  return isTransparent ? 'skipped' : 'timeBlock';
}

function normalizeWords(text: string): string {
  return normalizeText(text.replace(/[^\p{L}\p{M}\p{N}]/gu, ' '));
}

/** Lists the sequences of consecutive words in `text`, longest first. */
function listPhrases(text: string): string[] {
  const words = text.split(' ');
  const phrases: string[] = [];
  for (let wordCount = MAX_NAME_WORD_COUNT; wordCount > 0; wordCount--) {
    for (let index = 0; index + wordCount <= words.length; index++) {
      phrases.push(words.slice(index, index + wordCount).join(' '));
    }
  }
  return phrases;
}
