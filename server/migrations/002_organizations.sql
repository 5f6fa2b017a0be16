-- Organizations, their people, and who works when.
-- References between an organization's records include org_id, so none can cross organizations.

create table organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  leave_year_start_month smallint not null default 1 check (leave_year_start_month between 1 and 12),
  time_bank_from date,
  default_calendar_id uuid not null,
  setup_dismissed boolean not null default false,
  created_at timestamptz not null
);

-- The earliest row also covers the dates before it.
create table work_weeks (
  org_id uuid not null references organizations on delete cascade,
  from_date date not null,
  work_days smallint[] not null check (work_days <@ '{1,2,3,4,5,6,7}' and work_days <> '{}'),
  daily_minutes smallint not null check (daily_minutes between 1 and 1440),
  primary key (org_id, from_date)
);

create table holiday_calendars (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations on delete cascade,
  name text not null,
  -- Where its suggestions last came from.
  country text,
  region text,
  -- Home does not remind the admins that this year is empty.
  quiet_year smallint,
  unique (org_id, id)
);
create unique index holiday_calendars_name on holiday_calendars (org_id, lower(name));

alter table organizations add foreign key (id, default_calendar_id)
  references holiday_calendars (org_id, id) deferrable initially deferred;

create table holidays (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  calendar_id uuid not null,
  date date not null,
  name text not null,
  part text not null default 'full' check (part in ('full', 'morning', 'afternoon')),
  unique (calendar_id, date),
  foreign key (org_id, calendar_id) references holiday_calendars (org_id, id) on delete cascade
);

create table teams (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations on delete cascade,
  name text not null,
  lead_id uuid,
  min_present integer check (min_present > 0),
  unique (org_id, id)
);
create unique index teams_name on teams (org_id, lower(name));
create index on teams (lead_id);

-- Lets "jose" find José without the unaccent extension, which not every host offers.
create function plain_text(text) returns text language sql immutable parallel safe as $$
  select lower(translate($1,
    'àáâãäåāăąçćčďđèéêëēėęěğìíîïīıłľñńňòóôõöøőřśşšșţťțùúûüūůűýÿźżž'
    'ÀÁÂÃÄÅĀĂĄÇĆČĎĐÈÉÊËĒĖĘĚĞÌÍÎÏĪİŁĽÑŃŇÒÓÔÕÖØŐŘŚŞŠȘŢŤȚÙÚÛÜŪŮŰÝŸŹŻŽ',
    'aaaaaaaaacccddeeeeeeeegiiiiiillnnnooooooorsssstttuuuuuuuyyzzz'
    'aaaaaaaaacccddeeeeeeeegiiiiiillnnnooooooorsssstttuuuuuuuyyzzz'))
$$;

create table members (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations on delete cascade,
  -- An account has one membership; joining another organization unlinks one that has ended.
  user_id uuid unique references users on delete set null,
  name text not null,
  plain_name text not null generated always as (plain_text(name)) stored,
  email text check (email = lower(email)),
  role text not null default 'employee' check (role in ('employee', 'approver', 'admin')),
  approver_id uuid,
  team_id uuid,
  start_date date,
  end_date date check (end_date >= start_date),
  added_on date not null,
  -- When an account was last linked. It stays if that account is deleted.
  joined_on date,
  deactivated_on date,
  -- For someone who came back, the dates between: [{from, to, afterLeaving}].
  gaps jsonb,
  active boolean not null generated always as (deactivated_on is null) stored,
  unique (org_id, id),
  unique (org_id, email),
  foreign key (org_id, approver_id) references members (org_id, id) deferrable initially deferred,
  foreign key (org_id, team_id) references teams (org_id, id) deferrable initially deferred
);
create index members_by_name on members (org_id, lower(name), id);
create index members_who_review on members (org_id, role) where role <> 'employee';
create index on members (approver_id);
create index on members (team_id);

alter table teams add foreign key (org_id, lead_id)
  references members (org_id, id) deferrable initially deferred;

-- days is [{weekday, minutes, part}]; null returns to the organization's work week.
create table work_patterns (
  member_id uuid not null references members on delete cascade,
  from_date date not null,
  days jsonb,
  primary key (member_id, from_date)
);

-- Before a member's first move, they follow the organization's default calendar.
create table calendar_moves (
  org_id uuid not null,
  member_id uuid not null,
  from_date date not null,
  calendar_id uuid not null,
  primary key (member_id, from_date),
  foreign key (org_id, member_id) references members (org_id, id) on delete cascade,
  foreign key (org_id, calendar_id) references holiday_calendars (org_id, id)
    deferrable initially deferred
);
create index on calendar_moves (calendar_id);

-- A code is found by its hash, and kept encrypted so that an admin can copy it again.
create table invites (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations on delete cascade,
  email text not null check (email = lower(email)),
  role text not null check (role in ('employee', 'approver', 'admin')),
  code_hash bytea not null unique,
  sealed_code text not null,
  expires_at timestamptz not null,
  unique (org_id, email)
);
