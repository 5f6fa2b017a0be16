import { yearOf } from '@awaybook/rules/dates';
import { sql } from '../db/sql.js';

/** The types of a new organization, each with an allowance of 0. */
export const addStartingLeaveTypes = ({ db, org, today }) =>
  db.run(sql`
    with added as (
      insert into leave_types
        (org_id, name, color, kind, requires_approval, deducts_balance, private, source)
      select ${org.id}, * from (values
        ('Annual leave', '#4F46E5', 'leave', true, true, false, 'allowance'),
        ('Sick leave', '#D92D20', 'sick', false, false, true, 'allowance'),
        ('Work from home', '#079455', 'wfh', true, false, false, 'allowance'),
        ('Unpaid leave', '#EF6820', 'leave', true, false, true, 'allowance'),
        ('Time off in lieu', '#0E9384', 'leave', true, true, false, 'timeBank')) as types
      returning id)
    insert into leave_policies (leave_type_id, from_year) select id, ${yearOf(today)} from added`);
