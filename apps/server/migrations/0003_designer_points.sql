create function copy_points() returns trigger language plpgsql as $$
begin
  update designer_profiles set points = new.points, style_points = new.style_points
  where user_id = new.user_id;
  return null;
end $$;
--> statement-breakpoint
create trigger copy_points after insert or update on reputations
for each row execute function copy_points();
