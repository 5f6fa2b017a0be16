create table notices (
  id bigint generated always as identity primary key,
  member_id uuid not null references members on delete cascade,
  kind text not null,
  text text not null,
  detail text,
  path text not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notices (member_id, id);
create index notices_unread on notices (member_id) where read_at is null;
create index on notices (created_at);

-- The latest day (kind 'queue') or week (kind 'week', by its Monday) that a member was reminded of.
create table reminders (
  member_id uuid not null references members on delete cascade,
  kind text not null check (kind in ('queue', 'week')),
  sent_for date not null,
  primary key (member_id, kind)
);

-- Serves the list of everyone's past decisions.
create index history_decisions on history (org_id, id)
  where action in ('approved', 'rejected', 'reopened', 'cancelled', 'cancellationRejected',
    'gaveBack', 'keptAsLeave');
