-- The project whose invitation created the account. Null if a server admin made it.
alter table users add invited_by uuid references projects;

-- Invitations and password resets. Redeeming a code deletes all of that member's.
create table codes (
  hash text primary key,
  purpose text not null,
  project_id uuid not null,
  member_id uuid not null,
  issuer_id uuid not null,
  expires_at timestamptz not null,
  foreign key (project_id, member_id) references members,
  foreign key (project_id, issuer_id) references members
);
create index on codes (project_id, member_id);

-- Each wrong guess moves `forgiven_at` (in milliseconds) further into the future.
create unlogged table guesses (
  key text primary key,
  forgiven_at bigint not null
);
create index on guesses (forgiven_at);
