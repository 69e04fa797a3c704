-- Each server process listens on `amberlane_changes` and relays these payloads to its sockets.
-- src/realtime/databaseChanges.ts has their schema.

CREATE FUNCTION publish_change(change jsonb) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('amberlane_changes', change::text);
$$;

CREATE FUNCTION publish_account_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_change(jsonb_build_object('entity', 'account', 'id', coalesce(NEW.id, OLD.id)));
  RETURN NULL;
END $$;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON drivers FOR EACH ROW
  EXECUTE FUNCTION publish_account_change();

CREATE TRIGGER publish_change AFTER UPDATE OR DELETE ON dispatchers FOR EACH ROW
  EXECUTE FUNCTION publish_account_change();

CREATE FUNCTION publish_session_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was_open boolean := coalesce(OLD.state <> 'ended', false);
  is_open boolean := coalesce(NEW.state <> 'ended', false);
BEGIN
  IF was_open OR is_open THEN
    PERFORM publish_change(jsonb_build_object(
      'entity', 'session',
      'id', coalesce(NEW.id, OLD.id),
      'driverId', coalesce(NEW.driver_id, OLD.driver_id),
      'hasEnded', NOT is_open
    ));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON duty_sessions FOR EACH ROW
  EXECUTE FUNCTION publish_session_change();

-- Returns a TripChangeKind for an update that keeps the driver.
CREATE FUNCTION classify_trip_update(old_trip trips, new_trip trips) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  progress_columns CONSTANT text[] := '{status, started_at, finished_at, code_attempts}';
BEGIN
  IF new_trip.status <> old_trip.status THEN
    IF new_trip.status IN ('assigned', 'cancelled') THEN
      RETURN new_trip.status;
    END IF;
    IF new_trip.status = 'completed' AND NOT EXISTS (
      SELECT FROM trip_code_attempts
      WHERE trip_id = new_trip.id AND action = 'finish' AND outcome = 'accepted'
    ) THEN
      RETURN 'completed';
    END IF;
  END IF;
  IF to_jsonb(new_trip) - progress_columns <> to_jsonb(old_trip) - progress_columns THEN
    RETURN 'edited';
  END IF;
  RETURN CASE WHEN new_trip.code_attempts < old_trip.code_attempts THEN 'unlocked' ELSE 'progressed' END;
END $$;

CREATE FUNCTION publish_trip(trip trips, kind text) RETURNS void LANGUAGE sql AS $$
  SELECT publish_change(
    jsonb_build_object('entity', 'trip', 'id', trip.id, 'driverId', trip.driver_id, 'kind', kind)
  );
$$;

CREATE FUNCTION publish_trip_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  trip CONSTANT trips := CASE WHEN TG_OP = 'DELETE' THEN OLD ELSE NEW END;
BEGIN
  IF NOT ARRAY[OLD.status, NEW.status] && '{assigned, in_progress}' THEN
    -- A write to a closed trip refreshes the lists without a notification, and an import of history
    -- publishes nothing.
    IF trip.scheduled_at > now() - interval '1 day' THEN
      PERFORM publish_trip(trip, 'progressed');
    END IF;
  ELSIF TG_OP = 'INSERT' THEN
    PERFORM publish_trip(NEW, 'assigned');
  ELSIF TG_OP = 'DELETE' THEN
    PERFORM publish_trip(OLD, 'unassigned');
  ELSIF NEW.driver_id <> OLD.driver_id THEN
    PERFORM publish_trip(OLD, 'unassigned');
    PERFORM publish_trip(NEW, 'assigned');
  ELSIF NEW IS DISTINCT FROM OLD THEN
    PERFORM publish_trip(NEW, classify_trip_update(OLD, NEW));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON trips FOR EACH ROW
  EXECUTE FUNCTION publish_trip_change();

CREATE FUNCTION publish_expense_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_change(jsonb_build_object(
    'entity', 'expense', 'id', coalesce(NEW.id, OLD.id), 'driverId', coalesce(NEW.driver_id, OLD.driver_id)
  ));
  RETURN NULL;
END $$;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON expenses FOR EACH ROW
  EXECUTE FUNCTION publish_expense_change();

CREATE FUNCTION publish_voice_clip() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_change(jsonb_build_object('entity', 'voice_clip', 'id', NEW.id));
  RETURN NULL;
END $$;

CREATE TRIGGER publish_change AFTER INSERT ON voice_clips FOR EACH ROW
  EXECUTE FUNCTION publish_voice_clip();
