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
