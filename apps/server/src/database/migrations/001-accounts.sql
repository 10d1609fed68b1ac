create type locale as enum ('nl', 'en');
create type user_role as enum ('owner', 'client');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  role user_role,
  name text not null default '',
  phone text,
  locale locale not null,
  created_at timestamptz not null
);

-- One row per address: a new code replaces the previous one.
create table sign_in_codes (
  email_hash bytea primary key,
  code_hash bytea not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- The highest generation of refresh token that has been used.
  used_generation integer not null default 0,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

-- Makes every server process close the session's WebSockets. A trigger also covers the cascade from a deleted user.
create function notify_session_ended() returns trigger language plpgsql as $$
begin
  perform pg_notify('ended_sessions', old.id::text);
  return null;
end
$$;
create trigger notify_session_ended after delete on sessions for each row execute function notify_session_ended();

create table refresh_tokens (
  token_hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  generation integer not null,
  expires_at timestamptz not null
);
create index on refresh_tokens (session_id);
create index on refresh_tokens (expires_at);
