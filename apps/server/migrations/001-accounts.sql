create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  is_server_admin boolean not null default false,
  created_at timestamptz not null default now()
);

create table devices (
  id text primary key,
  -- Printed in ticket numbers, so it is never issued twice.
  code text not null unique generated always as (right(id, 4)) stored,
  -- Null for a device known only from its facts, after a restore: nobody can sign in as it.
  secret_hash text,
  name text not null,
  created_at timestamptz not null default now()
);

-- Ended sessions are kept: they show who has signed in on a shared phone.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device_id text not null references devices,
  created_at timestamptz not null default now(),
  ended_at timestamptz
);
create index on sessions (user_id);
create index on sessions (device_id);
