create table idempotency_keys (
  -- HMAC of the key, caller, route, parameters and body.
  request_hash bytea primary key,
  resource_id text,
  expires_at timestamptz not null
);
create index on idempotency_keys (expires_at);

create table rate_limit_events (
  -- HMAC of the limit's key, which can contain an e-mail or IP address.
  key_hash bytea not null,
  expires_at timestamptz not null
);
create index on rate_limit_events (key_hash, expires_at);
