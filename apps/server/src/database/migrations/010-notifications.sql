CREATE TABLE notifications (
  id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id    uuid NOT NULL REFERENCES users,
  -- type and data are a NotificationContent of packages/domain. The keys of data are camelCase.
  type       text NOT NULL,
  data       jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  read_at    timestamptz(3)
);
CREATE INDEX ON notifications (user_id, created_at DESC, id);

-- PostgreSQL delivers the message to every listening server process when the transaction commits.
CREATE FUNCTION publish_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('notifications', json_build_object('id', NEW.id, 'userId', NEW.user_id)::text);
  RETURN NULL;
END $$;
CREATE TRIGGER publish_notification AFTER INSERT ON notifications
  FOR EACH ROW EXECUTE FUNCTION publish_notification();

-- The device on which each session has opened the notification socket.
CREATE TABLE push_tokens (
  session_id        uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id           uuid NOT NULL REFERENCES users,
  device_id         text NOT NULL,
  last_connected_at timestamptz(3) NOT NULL DEFAULT now()
);
