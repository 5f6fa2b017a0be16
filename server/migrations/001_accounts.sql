-- Accounts, and the ways into them.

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

create table password_resets (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on password_resets (user_id);

create table two_factor (
  user_id uuid primary key references users on delete cascade,
  sealed_key text not null,
  -- False until a first code proves that the authenticator app holds the key.
  enabled boolean not null default false,
  -- Those not used yet.
  backup_code_hashes text[] not null,
  -- The 30-second step of the last authenticator code accepted, so that none works twice.
  last_step bigint not null default 0,
  wrong_codes smallint not null default 0,
  locked_until timestamptz,
  -- False from a password reset until a code that did not come by e-mail has been used.
  takes_mailed_codes boolean not null default true
);

-- A sign-in whose password was right and whose code is still to come.
create table challenges (
  token_hash bytea primary key,
  user_id uuid not null references two_factor on delete cascade,
  mailed_code_hash bytea,
  expires_at timestamptz not null
);
create index on challenges (user_id);

-- The shape that rate-limiter-flexible reads and writes.
create unlogged table rate_limits (
  key text primary key,
  points integer not null default 0,
  expire bigint
);
