create table clients (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses on delete cascade,
  -- Creation order. Clients that are inserted in one transaction share their created_at.
  sequence_number bigint generated always as identity,
  -- Increases with each change. Every write holds the business lock, so one business's versions are in commit order.
  version bigint generated always as identity,
  name text not null,
  phone text,
  email text,
  notes text not null default '',
  blocked boolean not null default false,
  visit_count integer not null default 0 check (visit_count >= 0),
  stamp_count integer not null default 0 check (stamp_count >= 0),
  created_at timestamptz not null,
  unique (business_id, id)
);
create index on clients (business_id, sequence_number);
create index on clients (business_id, version);
create index on clients (phone, business_id);
create index on clients (email, business_id);

create table reward_redemptions (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null references clients on delete cascade,
  redeemed_at timestamptz not null
);
create index on reward_redemptions (client_id);
