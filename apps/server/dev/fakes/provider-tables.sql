-- This file runs as one transaction. The lock makes a second process that starts at the same time wait.
select pg_advisory_xact_lock(hashtext('fake_providers'));

create schema if not exists fake_providers;
set local search_path = fake_providers;

create table if not exists behaviors (
  business_id text primary key,
  availability text not null,
  is_withholding_events boolean not null,
  refund_outcome text not null
);

create table if not exists events (
  id integer primary key generated always as identity,
  business_id text not null,
  path text not null,
  body text not null,
  is_delivered boolean not null default false
);
create index if not exists events_business_id on events (business_id);

create table if not exists accounts (
  id text primary key,
  business_id text not null,
  status text not null default 'incomplete',
  return_url text
);

create table if not exists checkouts (
  id text primary key,
  sequence_number integer generated always as identity,
  account_id text not null references accounts,
  amount_cents integer not null,
  description text not null,
  return_url text not null,
  status text not null default 'open'
);

create table if not exists refunds (
  id text primary key default gen_random_uuid(),
  sequence_number integer generated always as identity,
  checkout_id text not null references checkouts,
  refund_id text unique,
  amount_cents integer not null,
  status text not null
);
create index if not exists refunds_checkout_id on refunds (checkout_id);

create table if not exists customers (
  id text primary key,
  business_id text not null,
  return_url text,
  status text,
  period_end timestamptz,
  ends_at_period_end boolean not null default false
);
