-- The hours (since 1970) in which a ticket has named a truck, monitor, site, flag and so on. It is
-- filled in afterwards, so writing a ticket pays for no index by each of those.
create table search_hours (
  project_id uuid not null,
  term text collate "C" not null,
  hour integer not null,
  primary key (project_id, term, hour)
);

-- How far, by `tickets.seq`, each job that follows the tickets has got.
create table office_progress (
  project_id uuid not null references projects,
  job text not null,
  seq bigint not null,
  at timestamptz not null,
  primary key (project_id, job)
);

-- How many tickets wait for review under each cause.
create table causes (
  project_id uuid not null,
  cause text not null,
  tickets integer not null,
  primary key (project_id, cause)
) with (fillfactor = 50);

-- These findings are about another ticket, so by subject each would be a group of one.
create function causes_of(findings text[]) returns setof text language sql immutable
begin atomic
  select distinct regexp_replace(finding, '^(overlap|backEmpty|repeatedReceipt):.*', '\1')
  from unnest(findings) finding;
end;

create function count_causes() returns trigger language plpgsql as $$
begin
  insert into causes
  select new.project_id, cause, sum(step) from (
    select causes_of(new.findings), 1 union all select causes_of(old.findings), -1
  ) steps(cause, step)
  group by cause having sum(step) <> 0
  on conflict (project_id, cause) do update set tickets = causes.tickets + excluded.tickets;
  return null;
end
$$;
create trigger count_new_causes after insert on tickets for each row
  when (new.findings <> '{}') execute function count_causes();
create trigger count_changed_causes after update on tickets for each row
  when (new.findings <> old.findings) execute function count_causes();

insert into causes
select project_id, cause, count(*) from tickets, causes_of(findings) cause
where findings <> '{}' group by project_id, cause;

-- Each site and receipt number that a ticket has had, with `tickets.seq` when it was first seen.
create table scale_receipts (
  project_id uuid not null,
  receipt_key text collate "C" not null,
  ticket_id uuid not null,
  seq bigint not null,
  primary key (project_id, receipt_key, ticket_id)
);
create index on scale_receipts (project_id, receipt_key, seq);

create table dealt_with (
  project_id uuid not null,
  digest text not null,
  at timestamptz not null,
  author_id uuid not null,
  note text not null,
  primary key (project_id, digest),
  foreign key (project_id, digest) references set_aside
);
