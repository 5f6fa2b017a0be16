-- What surrounds a decision: deputies, history, notices and reminders.

create table deputies (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  member_id uuid not null,
  deputy_id uuid not null check (deputy_id <> member_id),
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  foreign key (org_id, member_id) references members (org_id, id) on delete cascade,
  foreign key (org_id, deputy_id) references members (org_id, id) on delete cascade
);
create index on deputies (member_id, end_date);
create index on deputies (org_id, end_date);

-- Who did what to a request or a week. A null actor is Awaybook itself.
create table history (
  id bigint generated always as identity,
  org_id uuid not null references organizations on delete cascade,
  subject_id uuid not null,
  actor_id uuid,
  action text not null,
  comment text,
  at timestamptz not null,
  primary key (subject_id, id),
  foreign key (org_id, actor_id) references members (org_id, id) deferrable initially deferred
);
create index history_by_actor on history (org_id, actor_id, id);
-- Serves the list of everyone's past decisions.
create index history_decisions on history (org_id, id)
  where action in ('approved', 'rejected', 'reopened', 'cancelled', 'cancellationRejected',
    'gaveBack', 'keptAsLeave');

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
