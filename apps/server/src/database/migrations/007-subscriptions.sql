create type plan as enum ('free', 'pro');
create type subscription_status as enum ('active', 'past_due', 'cancelled');

-- The subscription is part of the business row, so the business lock both reads and protects it.
alter table businesses
  add plan plan not null default 'free',
  add subscription_status subscription_status not null default 'active',
  add subscription_period_end timestamptz,
  add subscription_ends_at_period_end boolean not null default false,
  add subscription_read_number bigint not null default 0,
  add billing_customer_id text unique;

-- For the monthly count of online bookings.
create index on appointments (business_id, created_at) where source = 'online';
