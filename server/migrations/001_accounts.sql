create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  name text not null,
  password_hash text not null,
  email_notices boolean not null default true,
  created_at timestamptz not null
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- The shape that rate-limiter-flexible reads and writes.
create unlogged table rate_limits (
  key text primary key,
  points integer not null default 0,
  expire bigint
);
