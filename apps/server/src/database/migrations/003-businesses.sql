create type deposit_type as enum ('none', 'fixed', 'percent');

create table businesses (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null unique references users,
  name text not null,
  slug text not null unique,
  address_text text not null,
  phone text not null,
  description text,
  contact_email text,
  kvk_number text,
  published boolean not null default false,
  payout_account_id text unique,
  payout_ready boolean not null default false,
  loyalty_enabled boolean not null default false,
  loyalty_visits_needed integer not null default 10,
  loyalty_reward text not null default '',
  min_notice_minutes integer not null default 60,
  cancel_cutoff_hours integer not null default 24,
  booking_horizon_days integer not null default 60,
  slot_step_minutes integer not null default 15 check (slot_step_minutes > 0),
  created_at timestamptz not null
);

-- A previous slug redirects until another business claims it.
create table slug_redirects (
  slug text primary key,
  business_id uuid not null references businesses on delete cascade
);
create index on slug_redirects (business_id);

create table opening_hours (
  business_id uuid not null references businesses on delete cascade,
  weekday integer not null check (weekday between 0 and 6),
  start_time text not null,
  end_time text not null,
  primary key (business_id, weekday, start_time)
);

create table date_hours (
  business_id uuid not null references businesses on delete cascade,
  date date not null,
  -- [{ start, end }]; an empty array means closed.
  hours jsonb not null,
  primary key (business_id, date)
);

create table services (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses on delete cascade,
  name text not null,
  category text,
  description text,
  duration_min integer not null,
  processing_offset_minutes integer not null default 0,
  processing_duration_minutes integer not null default 0,
  buffer_minutes integer not null default 0,
  price_cents integer not null,
  is_from_price boolean not null default false,
  deposit_type deposit_type not null default 'none',
  deposit_value integer not null default 0,
  sort_order integer not null,
  active boolean not null default true
);
create index on services (business_id, sort_order);

create table staff_members (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses on delete cascade,
  name text not null,
  -- The default is the first of STAFF_COLORS.
  color text not null default '#2f6fde',
  -- Null means every service.
  service_ids uuid[],
  -- [{ weekday, start, end }]; null means the opening hours.
  working_hours jsonb,
  sort_order integer not null,
  active boolean not null default true,
  unique (business_id, id)
);
