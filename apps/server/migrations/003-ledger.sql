-- No foreign key leads from a ticket to its truck, and neither open tickets nor ticket numbers are
-- unique: each would reject real loads that arrive out of order.

create table facts (
  project_id uuid not null,
  record_id uuid not null,
  -- The order of arrival within the record.
  position integer not null,
  id uuid not null,
  received_at timestamptz not null,
  uploader_id uuid not null,
  body json not null,
  primary key (project_id, record_id, position)
);
create index on facts (id);
create trigger append_only before update or delete or truncate on facts
  execute function refuse_change();

-- Items that could not be read, or were not the sender's to record, kept whole.
create table set_aside (
  project_id uuid not null references projects,
  digest text not null,
  received_at timestamptz not null,
  uploader_id uuid not null,
  device_id text not null,
  reason text not null,
  body text not null,
  primary key (project_id, digest)
);

-- `data` is what the facts derive to; the other columns repeat parts of it for queries.
create table trucks (
  project_id uuid not null,
  id uuid not null,
  seq bigint not null,
  truck_number text not null,
  plate text not null,
  contractor text not null,
  capacity_cy integer not null,
  expires_at timestamptz not null,
  version integer not null,
  data json not null,
  primary key (project_id, id)
);
create index on trucks (project_id, seq);

create table tickets (
  project_id uuid not null,
  id uuid not null,
  seq bigint not null,
  record_id uuid not null,
  ticket_no text collate "C" not null,
  kind text not null,
  status text collate "C" not null,
  at timestamptz not null,
  trip_at timestamptz not null,
  truck_id uuid,
  contractor text,
  debris_type_id uuid,
  load_site_id uuid,
  load_by uuid,
  disposal_site_id uuid,
  close_by uuid,
  back_empty_after uuid,
  percent_full smallint,
  -- In hundredths of the kind's unit.
  quantity integer,
  payable boolean not null,
  held boolean not null,
  findings text[] not null,
  version integer not null,
  data json not null,
  primary key (id, project_id)
);
create index on tickets (project_id, seq);
create index on tickets (project_id, at, id);
create index on tickets (project_id, at, id) where status = 'open';
create index on tickets (project_id, at, id) where findings <> '{}';
create index on tickets (truck_id, status, trip_at);
create index on tickets (ticket_no);
create index on tickets (back_empty_after) where back_empty_after is not null;

-- Payable tickets added up by the project's day, and under the day 'infinity' for all time, so
-- that a total takes no longer in month three than on day one.
create table totals (
  project_id uuid not null,
  day date not null,
  kind text not null,
  debris_type_id uuid,
  load_site_id uuid,
  disposal_site_id uuid,
  contractor text,
  tickets integer not null,
  quantity bigint not null,
  unique nulls not distinct
    (project_id, day, kind, debris_type_id, load_site_id, disposal_site_id, contractor)
) with (fillfactor = 70);

create table device_syncs (
  project_id uuid not null references projects,
  device_id text not null references devices,
  member_id uuid not null,
  synced_at timestamptz not null,
  unsent integer not null,
  primary key (project_id, device_id)
) with (fillfactor = 50);

-- Lets the server notice a restored backup, which phones must be told about.
create function home_fingerprint() returns text language sql stable
  return (select concat_ws('/', system_identifier, oid, 'facts'::regclass::oid)
          from pg_control_system(), pg_database where datname = current_database());
create table home as select home_fingerprint() as fingerprint;
