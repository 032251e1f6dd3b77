-- Tells every server process to recheck a user's sockets. The argument names the user id column.
CREATE FUNCTION publish_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('access_changes', to_jsonb(OLD) ->> TG_ARGV[0]);
  RETURN NULL;
END $$;
CREATE TRIGGER publish_access_change AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION publish_access_change('user_id');
CREATE TRIGGER publish_access_change AFTER UPDATE OF active ON users
  FOR EACH ROW WHEN (NOT NEW.active) EXECUTE FUNCTION publish_access_change('id');
