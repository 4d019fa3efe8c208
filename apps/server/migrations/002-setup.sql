create table projects (
  id uuid primary key,
  short_code text not null unique,
  name text not null,
  event_name text not null,
  time_zone text not null,
  applicant text not null,
  disaster_no text not null,
  contract_no text not null,
  cert_validity_days integer not null,
  status text not null,
  work text[] not null,
  minimum_sizes_in json not null,
  created_at timestamptz not null,
  version integer not null,
  seq bigint not null
);

-- Every write to a project locks its row here and numbers what it changes from `seq`. Numbers so
-- become visible in order, which neither timestamps nor a sequence do, and a cursor misses nothing.
create table project_counters (
  project_id uuid primary key references projects,
  seq bigint not null default 0,
  setup_seq bigint not null default 0,
  epoch uuid not null default gen_random_uuid(),
  restored_at timestamptz
) with (fillfactor = 20);

create table boundaries (
  id uuid primary key references projects,
  project_id uuid not null check (project_id = id),
  geometry json not null,
  version integer not null,
  seq bigint not null
);

create table sites (
  project_id uuid not null references projects,
  id uuid not null,
  name text not null,
  kind text not null,
  lat double precision not null,
  lng double precision not null,
  radius_m integer not null,
  temporary boolean not null,
  weighs boolean not null,
  active boolean not null,
  version integer not null,
  seq bigint not null,
  primary key (project_id, id)
);

create table debris_types (
  project_id uuid not null references projects,
  id uuid not null,
  code text not null,
  label text not null,
  active boolean not null,
  version integer not null,
  seq bigint not null,
  primary key (project_id, id)
);

create table members (
  project_id uuid not null references projects,
  id uuid not null,
  user_sub uuid references users,
  email text not null,
  display_name text not null,
  role text not null,
  -- Every role ever held, so that work done before a change of role is told from a forgery.
  roles_held text[] not null,
  active boolean not null,
  version integer not null,
  seq bigint not null,
  primary key (project_id, id),
  unique (user_sub, project_id),
  unique (project_id, email)
);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end
$$;

-- The log of what admins did. An edit that lost is kept too, so that a repeat gets the same answer.
create table changes (
  project_id uuid not null references projects,
  id uuid not null,
  number bigint generated always as identity,
  at timestamptz not null,
  author_id uuid not null,
  entity text not null,
  row_id text not null,
  before json,
  after json not null,
  not_applied text,
  primary key (project_id, id)
);
create index on changes (project_id, number);
create trigger append_only before update or delete or truncate on changes
  execute function refuse_change();
