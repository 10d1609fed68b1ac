create type actor as enum ('owner', 'client', 'system');
-- "Refunded" is derived from the refunds, because a refund that succeeded can still fail.
create type payment_status as enum ('pending', 'paid', 'failed', 'kept');
create type refund_status as enum ('pending', 'succeeded', 'failed');

-- Numbers each read from a provider, so that a slow response cannot overwrite a newer one.
create sequence provider_read_numbers;

alter table businesses
  add payout_in_review boolean not null default false,
  add payout_read_number bigint not null default 0;

alter table appointments
  add hold_expires_at timestamptz,
  add booked_in_app boolean not null default false,
  -- For the operator, in a dispute. No rule reads it.
  add cancelled_by actor,
  -- The iCalendar SEQUENCE.
  add calendar_sequence integer not null default 0,
  add check ((status = 'pending_payment') = (hold_expires_at is not null));
create index on appointments (business_id, hold_expires_at) where hold_expires_at is not null;

-- A payment outlives its appointment and business, so it has its own payout_account_id and no personal data.
create table payments (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  business_id uuid references businesses on delete set null,
  -- Deferred, because deleting a business updates this row before it has cleared this column.
  appointment_id uuid unique references appointments on delete set null deferrable initially deferred,
  payout_account_id text not null,
  amount_cents integer not null check (amount_cents > 0),
  -- The part of amount_cents that belongs to the client again, whether or not it has arrived.
  granted_refund_cents integer not null default 0,
  status payment_status not null default 'pending',
  checkout_id text unique,
  checkout_url text,
  provider_ref text unique,
  -- When to ask the provider about this payment. Null when no change is expected.
  reconcile_at timestamptz,
  paid_at timestamptz,
  created_at timestamptz not null,
  check (granted_refund_cents between 0 and amount_cents),
  check ((status in ('paid', 'kept')) = (paid_at is not null and provider_ref is not null))
);
create index on payments (business_id, paid_at, sequence_number);
create index on payments (reconcile_at) where reconcile_at is not null;

-- One attempt to return money. A retry is a new row, because the id is the provider's idempotency key.
create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null references payments,
  -- A copy of the payment's, so that an index can find one business's refunds of a period.
  business_id uuid references businesses on delete set null,
  amount_cents integer not null check (amount_cents > 0),
  status refund_status not null default 'pending',
  -- For the operator, in a dispute. No rule reads it.
  requested_by actor not null,
  -- Null until the provider has accepted the request.
  provider_ref text unique,
  created_at timestamptz not null
);
create index on refunds (payment_id);
create index on refunds (business_id, created_at);
