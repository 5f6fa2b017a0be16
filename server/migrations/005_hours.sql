-- Weeks, and the entries in them.

create table weeks (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  member_id uuid not null,
  monday date not null check (extract(isodow from monday) = 1),
  status text not null default 'draft'
    check (status in ('draft', 'submitted', 'approved', 'rejected')),
  -- Rises with each change of status, so that a decision can name the week that was seen.
  version integer not null default 0,
  -- Set while the week is locked. An approved week's target follows changes to leave and holidays.
  worked_minutes integer,
  target_minutes integer,
  reviewer_id uuid,
  comment text,
  waiting_since timestamptz,
  unique (member_id, monday) include (status, worked_minutes, target_minutes),
  foreign key (org_id, member_id) references members (org_id, id) on delete cascade,
  foreign key (org_id, reviewer_id) references members (org_id, id) deferrable initially deferred
);
create index weeks_waiting on weeks (org_id, member_id) include (id, waiting_since)
  where status = 'submitted';
create index on weeks (reviewer_id);
create index weeks_not_approved on weeks (member_id, monday) where status <> 'approved';

create table entries (
  -- Made by the client, so that a write can be repeated safely.
  id uuid primary key,
  org_id uuid not null,
  member_id uuid not null,
  week_id uuid not null references weeks on delete cascade,
  date date not null,
  start_time time not null,
  -- Null while the clock runs.
  end_time time,
  ends_next_day boolean not null default false,
  break_minutes smallint not null check (break_minutes >= 0),
  minutes smallint not null check (minutes between 0 and 1440),
  -- Elapsed time minus the time on the wall: not 0 when the clocks changed during the entry.
  clock_change_minutes smallint not null default 0,
  location text not null check (location in ('office', 'home')),
  note text not null default '',
  version integer not null default 1,
  -- Null where the last write was the owner's.
  changed_by uuid,
  updated_at timestamptz not null,
  check ((end_time is null) = (minutes = 0)),
  foreign key (org_id, member_id) references members (org_id, id) on delete cascade,
  foreign key (org_id, changed_by) references members (org_id, id) deferrable initially deferred
);
create index entries_by_member on entries (member_id, date) include (minutes, location);
create index on entries (week_id);
create index on entries (changed_by) where changed_by is not null;
create unique index one_running_clock on entries (member_id) where end_time is null;

-- Keeps a late repeat of an entry's write from bringing it back.
create table deleted_entries (
  id uuid primary key,
  member_id uuid not null references members on delete cascade
);
