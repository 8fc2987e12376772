create sequence tag_versions;
--> statement-breakpoint
-- The lock is held until the commit, so versions become visible in order, and a reader who has
-- seen one has missed none before it.
create function version_tags() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(7301002);
  new.tag_version := nextval('tag_versions');
  return new;
end $$;
--> statement-breakpoint
create trigger version_tags before insert or update of styles, stores, published_at on dilemmas
for each row when (new.published_at is not null) execute function version_tags();
