create extension if not exists btree_gist;

create type appointment_status as enum ('pending_payment', 'confirmed', 'completed', 'no_show', 'cancelled');
create type appointment_source as enum ('online', 'manual');
create type cancellation_reason as enum ('by_salon', 'by_client', 'hold_expired', 'checkout_failed');

create table appointment_series (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses on delete cascade,
  interval_weeks integer not null,
  -- The dates (YYYY-MM-DD) that had a conflict when the series was created.
  skipped_dates text[] not null,
  unique (business_id, id)
);

create table appointments (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses on delete cascade,
  staff_id uuid not null,
  -- The client booked online with "no preference".
  accepts_any_staff boolean not null default false,
  client_id uuid,
  -- Distinguishes a deleted client from a walk-in. Both have no client_id.
  is_client_deleted boolean not null default false,
  series_id uuid,
  start_at timestamptz not null,
  end_at timestamptz not null,
  -- When the staff member is occupied: without processing time, with buffers.
  busy_ranges tstzmultirange not null,
  price_cents integer not null,
  -- Only an online booking has a deposit.
  deposit_cents integer not null default 0,
  status appointment_status not null,
  source appointment_source not null,
  management_token text not null unique,
  -- The business's cutoff at the time of booking.
  cancel_cutoff_hours integer not null,
  cancellation_deadline timestamptz not null,
  cancellation_reason cancellation_reason,
  contact_name text,
  contact_phone text,
  contact_email text,
  contact_locale locale,
  attendee_name text,
  has_email_conflict boolean not null default false,
  notes text not null default '',
  stamp_granted boolean not null default false,
  reminder_sent boolean not null default false,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  -- Composite keys make a reference to another business's record impossible.
  foreign key (business_id, staff_id) references staff_members (business_id, id),
  foreign key (business_id, client_id) references clients (business_id, id),
  foreign key (business_id, series_id) references appointment_series (business_id, id),
  check (start_at < end_at),
  check ((status = 'cancelled') = (cancellation_reason is not null)),
  -- Equals MAX_BUSY_SPAN_MS, from which range queries derive a lower bound for start_at.
  check (upper(busy_ranges) - start_at <= interval '780 minutes'),
  exclude using gist (staff_id with =, busy_ranges with &&)
    where (status in ('pending_payment', 'confirmed', 'completed'))
);
create index on appointments (business_id, start_at);
-- Without business_id, a generic plan can combine this index with a scan of all the business's appointments.
create index on appointments (client_id, business_id, start_at);
create index on appointments (client_id) where status = 'no_show';
create index on appointments (business_id, staff_id, start_at);
-- Gives a year of visits without reading their rows, which are scattered among those of other businesses.
create index on appointments (business_id, start_at) include (client_id) where status = 'completed';
create index on appointments (series_id, start_at) where series_id is not null;
create index on appointments (contact_email, start_at) where contact_email is not null;
create index on appointments (contact_phone, start_at) where contact_phone is not null;

-- A client's last visit and no-show count are derived from the statuses of its appointments.
create function increase_client_version() returns trigger language plpgsql as $$
begin
  update clients set version = default where id = new.client_id;
  return null;
end;
$$;
create trigger increase_client_version after update of status on appointments
  for each row execute function increase_client_version();

-- A copy of each service as it was when the appointment was booked.
create table appointment_services (
  appointment_id uuid not null references appointments on delete cascade,
  line_index integer not null,
  -- Deferred, because deleting a business cascades to its services before it reaches this table.
  service_id uuid not null references services deferrable initially deferred,
  name text not null,
  duration_min integer not null,
  processing_offset_minutes integer not null,
  processing_duration_minutes integer not null,
  buffer_minutes integer not null,
  price_cents integer not null,
  is_from_price boolean not null,
  primary key (appointment_id, line_index)
);
create index on appointment_services (service_id);

create table time_blocks (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses on delete cascade,
  -- Null blocks the whole business.
  staff_id uuid,
  start_at timestamptz not null,
  end_at timestamptz not null,
  reason text,
  foreign key (business_id, staff_id) references staff_members (business_id, id),
  check (start_at < end_at)
);
create index on time_blocks (business_id, end_at);

-- The domain's Interval type. Epoch milliseconds parse several times faster than timestamps.
create function interval_to_json(start_at timestamptz, end_at timestamptz) returns json
language sql stable
return json_build_object(
  'startMs', (date_part('epoch', start_at) * 1000)::bigint,
  'endMs', (date_part('epoch', end_at) * 1000)::bigint
);
