-- One row per requested download: its single-use grant and its progress, shared by all servers.
create table downloads (
  id uuid primary key default gen_random_uuid(),
  secret_hash text not null unique,
  project_id uuid not null references projects,
  session_id uuid not null references sessions,
  report json not null,
  state text not null default 'waiting',
  done integer not null default 0,
  total integer not null default 0,
  message text,
  -- Deadline for the download to start or to save progress again. After it, it reads as failed.
  due_at timestamptz not null
);
create index on downloads (due_at);

-- Cursor of the photo check: trucks and tickets up to `seq` have been checked against the store.
create table photo_checks (
  project_id uuid primary key references projects,
  seq bigint not null
);

-- Referenced photos that the store lacks. `owner` is a ticket number or a truck number.
create table awaited_photos (
  project_id uuid not null references projects,
  photo_id uuid not null,
  owner text not null,
  primary key (project_id, photo_id)
);
