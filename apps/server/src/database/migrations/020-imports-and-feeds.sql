-- An import stores what a replay of its request needs, and no personal data.
create table client_imports (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses on delete cascade,
  duplicate_row_numbers integer[] not null
);
create index on client_imports (business_id);

create table calendar_imports (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses on delete cascade,
  -- A key is a hash of an occurrence's UID and start. A later import leaves out those of the first two columns.
  appointment_keys text[] not null,
  time_block_keys text[] not null,
  overlapping_keys text[] not null
);
create index on calendar_imports (business_id);

create table calendar_feeds (
  business_id uuid primary key references businesses on delete cascade,
  token text not null unique
);
