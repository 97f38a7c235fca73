-- Run this on a restored database, before the first process starts.
--
-- A phone's sync cursor can be ahead of the restored versions, and would then skip changes. This
-- renumbers the changes from the current time in milliseconds, which is beyond every cursor that
-- was issued, so each phone pulls everything again.
begin;

update sync_counters set version = (extract(epoch from now()) * 1000)::bigint;

update sync_changes
set version = sync_counters.version - ranked.later_change_count
from sync_counters, (
  select user_id, version,
    row_number() over (partition by user_id order by version desc) - 1 as later_change_count
  from sync_changes
) as ranked
where sync_counters.user_id = sync_changes.user_id
  and ranked.user_id = sync_changes.user_id
  and ranked.version = sync_changes.version;

commit;
