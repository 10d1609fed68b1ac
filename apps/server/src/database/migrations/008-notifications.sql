alter table users
  add notify_new_bookings boolean not null default true,
  add notify_booking_changes boolean not null default true,
  add notify_reminders boolean not null default true;

alter table sessions add push_token text unique;

-- Null for an appointment that gets no reminder.
alter table appointments add reminder_due_at timestamptz;
create index on appointments (reminder_due_at)
  where reminder_due_at is not null and status = 'confirmed' and not reminder_sent;

-- One notification that the push service has accepted for a user's devices, until its receipts have been read.
create table pending_pushes (
  id uuid primary key default gen_random_uuid(),
  -- These have no foreign keys, because a push can be sent while its user or appointment is being deleted.
  user_id uuid not null,
  appointment_id uuid,
  -- [{ pushToken, receiptId }]
  tickets jsonb not null,
  fallback_email jsonb,
  sent_at timestamptz not null,
  expires_at timestamptz not null
);
create index on pending_pushes (user_id);
create index on pending_pushes (appointment_id);

-- The two views below decide what an e-mail address gives access to, and where messages go.
create index on appointments (client_id) where has_email_conflict;

-- While a booking with the same phone number has another address, the record may be someone else's.
create view undisputed_clients as
select id as client_id, email
from clients
where email is not null
  and not exists (select from appointments where client_id = clients.id and has_email_conflict);

create view appointment_recipients as
select id as appointment_id, contact_email as email
from appointments
where source = 'online' and contact_email is not null
union all
select id, email
from appointments
join undisputed_clients using (client_id)
where source = 'manual';
