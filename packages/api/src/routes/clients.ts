import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { emailSchema, nameSchema, phoneSchema } from '../schemas/contact';
import { idParamsSchema, idSchema } from '../schemas/id';
import { allowBlank, notesSchema } from '../schemas/text';
import { appointmentSchema } from './appointments';
import { expectedCentsSchema } from './payments';

export const MAX_STAMP_DELTA = 100;

export const newClientSchema = type({
  /** Set by a phone that creates the client offline. */
  'id?': idSchema,
  name: nameSchema,
  'phone?': allowBlank(phoneSchema),
  'email?': allowBlank(emailSchema),
  'notes?': notesSchema,
});

const clientChangesSchema = newClientSchema.omit('id').partial().merge({
  /** The notes that the edit started from. If they have changed since, the response is `notes_conflict`. */
  'previousNotes?': notesSchema,
  'blocked?': 'boolean',
});

const clientSchema = type({
  id: 'string',
  businessId: 'string',
  name: 'string',
  phone: 'string | null',
  email: 'string | null',
  notes: 'string',
  /** A blocked client cannot book online. */
  blocked: 'boolean',
  visitCount: 'number',
  stampCount: 'number',
  noShowCount: 'number',
  /** The start of the latest completed appointment. */
  lastVisitAt: 'string | null',
  createdAt: 'string',
});

const counterSchema = type(/^\d{1,15}$/);

const clientQuerySchema = type({
  'cursor?': counterSchema.describe('the nextCursor of the previous page'),
  /** Leaves out the clients that have not changed since the response with this `version`. */
  'changedAfter?': counterSchema.describe('the version of an earlier response'),
});

/** What the owner has confirmed. If the deletion would cancel or refund more, the response is `appointments_changed`. */
const deletionLimitsSchema = type({
  'cancellableAppointmentIds?': idSchema.array(),
  'maxRefundCents?': expectedCentsSchema,
});

const clientPageSchema = type({
  items: clientSchema.array(),
  nextCursor: 'string | null',
  /** The latest change to any client. The first page's value is the next `changedAfter`. */
  version: 'string',
  /** Counts all clients. A copy of the list that has more contains a deleted client. */
  totalCount: 'number',
});

/** Both lists are sorted latest first. */
const clientHistorySchema = type({
  appointments: appointmentSchema.array(),
  redemptions: type({ id: 'string', clientId: 'string', redeemedAt: 'string' }).array(),
});

/** `client` keeps the record's address, and `booking` replaces it with the one entered at booking. */
const emailSourceSchema = type("'client' | 'booking'");

export type Client = typeof clientSchema.infer;
export type NewClient = typeof newClientSchema.infer;
export type ClientChanges = typeof clientChangesSchema.infer;
export type ClientQuery = typeof clientQuerySchema.infer;
export type DeletionLimits = typeof deletionLimitsSchema.infer;
export type ClientPage = typeof clientPageSchema.infer;
export type ClientHistory = typeof clientHistorySchema.infer;
export type EmailSource = typeof emailSourceSchema.infer;

const clientRoute = { access: 'owner', params: idParamsSchema, response: clientSchema } as const;

export const clientRoutes = {
  'GET /api/clients': { access: 'owner', query: clientQuerySchema, response: clientPageSchema },
  'POST /api/clients': { access: 'owner', body: newClientSchema, response: clientSchema },
  'GET /api/clients/:id': clientRoute,
  'PATCH /api/clients/:id': { ...clientRoute, body: clientChangesSchema },
  /** The limits are in the body, because the ids of a few weekly series would exceed the length limit of a URL. */
  'DELETE /api/clients/:id': { access: 'owner', params: idParamsSchema, body: deletionLimitsSchema },
  'GET /api/clients/:id/history': { ...clientRoute, response: clientHistorySchema },
  /** `id` in the body identifies the redemption. */
  'POST /api/clients/:id/redeem': { ...clientRoute, body: type({ 'id?': idSchema }) },
  /** Takes a difference, so that a queued write does not overwrite stamps that were earned in the meantime. */
  'POST /api/clients/:id/adjust-stamps': {
    ...clientRoute,
    body: type({ stampDelta: type('number.integer').atLeast(-MAX_STAMP_DELTA).atMost(MAX_STAMP_DELTA) }),
  },
  /** Moves everything of `duplicateId` to the client in the path, and deletes the duplicate. */
  'POST /api/clients/:id/merge': { ...clientRoute, body: type({ duplicateId: idSchema }) },
  'POST /api/appointments/:id/copy-contact-details': {
    access: 'owner',
    params: idParamsSchema,
    response: appointmentSchema,
  },
  'POST /api/appointments/:id/resolve-email-conflict': {
    access: 'owner',
    params: idParamsSchema,
    body: type({ emailSource: emailSourceSchema }),
    response: appointmentSchema,
  },
} satisfies RouteDefinitions;
