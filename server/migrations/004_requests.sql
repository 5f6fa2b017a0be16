-- Leave, home days and sickness.

create table requests (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  member_id uuid not null,
  leave_type_id uuid not null,
  -- The type's kind, which is fixed once the type is used.
  kind text not null check (kind in ('leave', 'sick', 'wfh')),
  start_date date not null,
  end_date date check (end_date >= start_date),
  expected_end_date date check (expected_end_date >= start_date),
  -- The latest date that the record can cover, for finding those that touch a range.
  reach date not null generated always as (coalesce(end_date, expected_end_date, 'infinity')) stored,
  start_half boolean not null default false,
  end_half boolean not null default false,
  -- As last counted, so that a recount can tell what changed. Open sickness is counted when read.
  days numeric(6, 2) not null,
  reason text not null default '',
  status text not null
    check (status in ('pending', 'approved', 'rejected', 'cancelled', 'cancel_requested')),
  reviewer_id uuid,
  review_comment text,
  cancel_reason text,
  replaces_id uuid,
  -- For sickness that fell on leave: the halves given back, the halves that stay leave, the date
  -- from which some half is still to be decided, and whether the reviewers have been told of that.
  given_back text[] not null default '{}',
  kept_as_leave text[] not null default '{}',
  give_back_due_on date,
  give_back_told boolean not null default false,
  fell_on_leave boolean not null
    generated always as (given_back <> '{}' or give_back_due_on is not null) stored,
  waiting_since timestamptz,
  -- Rises with each change, so that a decision can name what the reviewer saw.
  version integer not null default 1,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check (end_date is not null or kind = 'sick'),
  unique (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id) on delete cascade,
  foreign key (org_id, leave_type_id) references leave_types (org_id, id)
    deferrable initially deferred,
  foreign key (org_id, reviewer_id) references members (org_id, id) deferrable initially deferred,
  foreign key (org_id, replaces_id) references requests (org_id, id) deferrable initially deferred
);
-- Holds what balances and calendars count, since one member's rows lie all over the table.
create index requests_by_member on requests (member_id, reach, start_date) include (id, leave_type_id,
  kind, status, end_date, expected_end_date, start_half, end_half, replaces_id, fell_on_leave);
create index requests_in_order on requests (member_id, start_date, id);
create index requests_by_date on requests (org_id, reach, start_date);
create index on requests (leave_type_id);
create index on requests (replaces_id) where replaces_id is not null;
create index on requests (reviewer_id);
create index requests_waiting on requests (org_id, member_id)
  include (id, status, leave_type_id, waiting_since) where status in ('pending', 'cancel_requested');
create index give_backs_waiting on requests (org_id, member_id) where give_back_due_on is not null;
