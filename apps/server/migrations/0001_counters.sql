-- The poll's row is locked before its options', so two votes that cross cannot deadlock.
create function count_vote() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    perform from polls where id = new.poll_id for no key update;
  else
    update polls set vote_count = vote_count + case tg_op when 'INSERT' then 1 else -1 end
    where id = coalesce(new.poll_id, old.poll_id);
  end if;
  update poll_options
  set vote_count = vote_count + (id is not distinct from new.option_id)::int
                              - (id is not distinct from old.option_id)::int
  where id in (new.option_id, old.option_id);
  return null;
end $$;
--> statement-breakpoint
create trigger count_vote after insert or delete or update of option_id on votes
for each row execute function count_vote();
--> statement-breakpoint
create function count_comment() returns trigger language plpgsql as $$
declare
  change int := (tg_op <> 'DELETE' and new.hidden_at is null and new.deleted_at is null)::int
              - (tg_op <> 'INSERT' and old.hidden_at is null and old.deleted_at is null)::int;
begin
  if change <> 0 then
    update dilemmas set comment_count = comment_count + change
    where id = coalesce(new.dilemma_id, old.dilemma_id);
  end if;
  return null;
end $$;
--> statement-breakpoint
create trigger count_comment after insert or delete or update of hidden_at, deleted_at on comments
for each row execute function count_comment();
