-- Leave types, and what members are granted of each.

create table leave_types (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations on delete cascade,
  position bigint generated always as identity,
  name text not null,
  color text not null,
  kind text not null check (kind in ('leave', 'sick', 'wfh')),
  requires_approval boolean not null,
  deducts_balance boolean not null,
  private boolean not null check (private or kind <> 'sick'),
  source text not null default 'allowance' check (source in ('allowance', 'timeBank')),
  archived boolean not null default false,
  unique (org_id, id)
);
create unique index leave_types_name on leave_types (org_id, lower(name));

-- A row applies from its leave year on; a type's earliest row also covers the years before it.
create table leave_policies (
  leave_type_id uuid not null references leave_types on delete cascade,
  from_year smallint not null,
  allowance_days numeric(5, 2) not null default 0 check (allowance_days >= 0),
  accrual text not null default 'yearly' check (accrual in ('yearly', 'monthly')),
  carry_over_max_days numeric(5, 2) not null default 0 check (carry_over_max_days >= 0),
  carry_over_months smallint check (carry_over_months between 1 and 12),
  primary key (leave_type_id, from_year)
);

-- Null days return the member to the type's allowance from that year on.
create table member_allowances (
  org_id uuid not null,
  member_id uuid not null,
  leave_type_id uuid not null,
  from_year smallint not null,
  days numeric(5, 2) check (days >= 0),
  primary key (member_id, leave_type_id, from_year),
  foreign key (org_id, member_id) references members (org_id, id) on delete cascade,
  foreign key (org_id, leave_type_id) references leave_types (org_id, id) on delete cascade
);

-- An amount is in days, or in hours for the time bank. A row is reversed, never edited.
create table adjustments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  member_id uuid not null,
  leave_type_id uuid not null,
  date date not null,
  amount numeric(7, 2) not null,
  reason text not null,
  author_id uuid not null,
  reverses_id uuid unique references adjustments on delete cascade,
  opening boolean not null default false,
  created_at timestamptz not null,
  foreign key (org_id, member_id) references members (org_id, id) on delete cascade,
  foreign key (org_id, leave_type_id) references leave_types (org_id, id)
    deferrable initially deferred,
  foreign key (org_id, author_id) references members (org_id, id) deferrable initially deferred
);
create index on adjustments (member_id);
create unique index one_opening_adjustment on adjustments (member_id, leave_type_id) where opening;
create index on adjustments (leave_type_id);
