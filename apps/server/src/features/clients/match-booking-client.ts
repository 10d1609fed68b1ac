import { findMatchingClient, type BookingContact } from '@salon/domain/client-matching';
import type { Selectable } from 'kysely';
import type { BusinessWriteContext } from '../../context';
import type { Clients } from '../../database/tables';

type Candidate = Pick<Selectable<Clients>, 'id' | 'name' | 'phone' | 'email' | 'blocked'>;

interface ClientMatch {
  clientId: string;
  isBlocked: boolean;
  /** The record matched by phone and has another e-mail address than the booking. */
  hasEmailConflict: boolean;
}

/** Finds or creates the client of an online booking. Typed details are unverified, so no record is changed. */
export async function matchBookingClient(context: BusinessWriteContext, contact: BookingContact): Promise<ClientMatch> {
  const { transaction, business, now } = context;
  const { name, phone, email, attendeeName } = contact;
  const candidates = await listCandidates(context, contact);

  const client = findMatchingClient(candidates, contact);
  // A blocked client cannot book under an attendee's name either.
  const bookingClient = findMatchingClient(candidates, { name, phone, email });
  const isBlocked = Boolean(client?.blocked || bookingClient?.blocked);
  if (client) {
    return { clientId: client.id, isBlocked, hasEmailConflict: client.email !== null && client.email !== email };
  }

  const newClient = await transaction
    .insertInto('clients')
    .values({ businessId: business.id, name: attendeeName ?? name, phone, email, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { clientId: newClient.id, isBlocked, hasEmailConflict: false };
}

export async function isContactBlocked(context: BusinessWriteContext, contact: BookingContact): Promise<boolean> {
  return findMatchingClient(await listCandidates(context, contact), contact)?.blocked ?? false;
}

function listCandidates(
  { transaction, business }: BusinessWriteContext,
  { email, phone }: BookingContact,
): Promise<Candidate[]> {
  return transaction
    .selectFrom('clients')
    .select(['id', 'name', 'phone', 'email', 'blocked'])
    .where('businessId', '=', business.id)
    .where((expression) => expression.or({ email, phone }))
    .orderBy('sequenceNumber')
    .execute();
}
