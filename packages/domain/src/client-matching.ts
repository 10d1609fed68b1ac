import { normalizeText } from './normalize-text';

interface ClientContact {
  name: string;
  phone?: string | null;
  email?: string | null;
}

export interface BookingContact {
  name: string;
  phone: string;
  email: string;
  /** Set when the booking is for someone else. */
  attendeeName?: string | null;
}

/** Selects the record that an online booking belongs to, from `clients` in order of creation. */
export function findMatchingClient<Client extends ClientContact>(
  clients: readonly Client[],
  booking: BookingContact,
): Client | undefined {
  const emailMatches = clients.filter(({ email }) => email === booking.email);
  const phoneMatches = clients.filter(({ phone }) => phone === booking.phone);
  const normalizedName = normalizeText(booking.attendeeName ?? booking.name);
  const hasSameName = ({ name }: Client): boolean => normalizeText(name) === normalizedName;

  if (booking.attendeeName) return [...emailMatches, ...phoneMatches].find(hasSameName);

  const matches = emailMatches.length > 0 ? emailMatches : phoneMatches;
  return matches.find(hasSameName) ?? matches[0];
}

/** Records that share a key are duplicates. Each key has the name, so relatives with one phone number are not. */
export function listIdentityKeys({ name, phone, email }: ClientContact): string[] {
  const normalizedName = normalizeText(name);
  const contactDetails = [phone, email].filter(Boolean);
  return contactDetails.length > 0 ? contactDetails.map((detail) => `${normalizedName}\n${detail}`) : [normalizedName];
}
