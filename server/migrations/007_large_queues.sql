-- Lets Home and the queues be read without looking at every member.

create index requests_still_open on requests (org_id, reach) where end_date is null;
create index members_with_no_team on members (org_id, approver_id)
  include (id, team_id, active, end_date) where team_id is null;

-- A waiting item notes whether its owner is unattended (see server/access/routing.js). Null means
-- that it is worked out when read.
alter table requests add column unattended boolean;
alter table weeks add column unattended boolean;

create index requests_unattended
  on requests (org_id, unattended, (waiting_since::timestamptz(3)), id)
  include (member_id, status, leave_type_id, waiting_since)
  where status in ('pending', 'cancel_requested');
create index weeks_unattended
  on weeks (org_id, unattended, (waiting_since::timestamptz(3)), id)
  include (member_id, waiting_since)
  where status = 'submitted';

-- A note may be missing but never wrong: any change that it could depend on wipes it.
create function forget_unattended() returns trigger language plpgsql as $$
declare
  -- new.id is a member's or a team's.
  owners uuid[] := array(
    select new.id
    union all select id from members where approver_id = new.id
    union all select id from members
      where team_id = any(new.id || array(select id from teams where lead_id = new.id)));
begin
  update requests set unattended = null
  where org_id = new.org_id and member_id = any(owners)
    and status in ('pending', 'cancel_requested') and unattended is not null;
  update weeks set unattended = null
  where org_id = new.org_id and member_id = any(owners)
    and status = 'submitted' and unattended is not null;
  return null;
end $$;

-- A leaver's login bears on no note, and is unlinked without the organization's lock.
create trigger forget_unattended after update on members for each row
  when ((old.role, old.approver_id, old.team_id, old.end_date, old.deactivated_on)
      is distinct from (new.role, new.approver_id, new.team_id, new.end_date, new.deactivated_on)
    or old.user_id is distinct from new.user_id and new.active and new.end_date is null)
  execute function forget_unattended();
create trigger forget_unattended after update on teams for each row
  when (old.lead_id is distinct from new.lead_id)
  execute function forget_unattended();
