-- Nothing here has a `seq`, so nothing here is ever pulled by a phone.

-- Every version of every rate. The highest is in force, unless it is a removal.
create table rates (
  project_id uuid not null references projects,
  id uuid not null,
  version integer not null,
  number bigint generated always as identity,
  removed boolean not null,
  data json not null,
  primary key (project_id, id, version)
);
create trigger append_only before update or delete or truncate on rates
  execute function refuse_change();

create table invoices (
  project_id uuid not null references projects,
  id uuid primary key,
  number text not null,
  -- Empty where it bills for every contractor.
  contractor text not null,
  through date,
  imported_at timestamptz not null,
  imported_by uuid not null,
  row_count integer not null,
  billed_cents bigint,
  file_name text not null,
  file bytea not null
);
create index on invoices (project_id, imported_at);
create trigger append_only before update or delete or truncate on invoices
  execute function refuse_change();

create table invoice_rows (
  invoice_id uuid not null,
  -- As a spreadsheet numbers it.
  row integer not null,
  ticket_no text collate "C" not null,
  truck text not null,
  quantity bigint,
  distance bigint,
  rate_cents bigint,
  amount_cents bigint,
  primary key (invoice_id, row)
);
create index on invoice_rows (ticket_no);
create trigger append_only before update or delete or truncate on invoice_rows
  execute function refuse_change();

-- What admins decided about an invoice. The last decision is its status.
create table invoice_decisions (
  id uuid primary key,
  invoice_id uuid not null references invoices,
  position integer not null,
  type text not null,
  at timestamptz not null,
  author_id uuid not null,
  reason text,
  amount_cents bigint,
  -- How far `tickets.seq` and `rates.number` had got, to find what has changed since.
  tickets_seq bigint not null,
  rates_number bigint not null,
  unique (invoice_id, position)
);
create trigger append_only before update or delete or truncate on invoice_decisions
  execute function refuse_change();

-- The check as it stood at each approval, withdrawn or not.
create table approved_lines (
  decision_id uuid not null,
  row integer not null,
  line json not null,
  primary key (decision_id, row)
);
create trigger append_only before update or delete or truncate on approved_lines
  execute function refuse_change();

-- The tickets that approvals in force pay for. Its key is why none can be paid twice.
create table paid_tickets (
  project_id uuid not null,
  ticket_id uuid not null,
  invoice_id uuid not null,
  row integer not null,
  approved_cents bigint not null,
  primary key (project_id, ticket_id)
);
create index on paid_tickets (invoice_id, row);

-- What later approvals in force take back from those tickets.
create table ticket_credits (like paid_tickets, primary key (project_id, ticket_id, invoice_id));
