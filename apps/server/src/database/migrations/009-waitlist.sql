create table waitlist_entries (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  business_id uuid not null references businesses on delete cascade,
  date date not null,
  service_ids uuid[] not null,
  -- Null means no preference.
  staff_id uuid,
  name text not null,
  phone text not null,
  email text not null,
  locale locale not null,
  token text not null unique,
  notified_at timestamptz,
  created_at timestamptz not null,
  -- The end of `date` in Amsterdam.
  expires_at timestamptz not null,
  foreign key (business_id, staff_id) references staff_members (business_id, id)
);
create index on waitlist_entries (business_id, date);
create index on waitlist_entries (email);
