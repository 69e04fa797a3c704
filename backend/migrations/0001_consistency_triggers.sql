-- The office may write tables directly. These triggers complete such a write, so that setting one column
-- has the same effect as the corresponding API call.

CREATE FUNCTION revoke_tokens() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.token_version := OLD.token_version + 1;
  RETURN NEW;
END $$;

CREATE TRIGGER revoke_tokens BEFORE UPDATE ON drivers FOR EACH ROW
  WHEN (NEW.password_hash <> OLD.password_hash OR (OLD.active AND NOT NEW.active))
  EXECUTE FUNCTION revoke_tokens();

CREATE TRIGGER revoke_tokens BEFORE UPDATE ON dispatchers FOR EACH ROW
  WHEN (NEW.password_hash <> OLD.password_hash OR (OLD.active AND NOT NEW.active))
  EXECUTE FUNCTION revoke_tokens();

CREATE FUNCTION end_open_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE duty_sessions SET state = 'ended' WHERE driver_id = NEW.id AND ended_at IS NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER end_open_session AFTER UPDATE ON drivers FOR EACH ROW
  WHEN (OLD.active AND NOT NEW.active)
  EXECUTE FUNCTION end_open_session();

-- Either `state` or `ended_at` ends a session. OLD is null on INSERT.
CREATE FUNCTION complete_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.ended_at IS NULL AND (NEW.state = 'ended' OR NEW.ended_at IS NOT NULL) THEN
    NEW.state := 'ended';
    NEW.ended_at := coalesce(NEW.ended_at, greatest(clock_timestamp(), NEW.started_at));
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER complete_session_end BEFORE INSERT OR UPDATE ON duty_sessions FOR EACH ROW
  EXECUTE FUNCTION complete_session_end();

CREATE FUNCTION close_breaks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.state = 'ended' THEN
    -- least() ignores null, so this closes the open break and shortens any that a backdated end overlaps.
    UPDATE break_periods
    SET started_at = least(started_at, NEW.ended_at), ended_at = least(ended_at, NEW.ended_at)
    WHERE session_id = NEW.id AND (ended_at IS NULL OR ended_at > NEW.ended_at);
  ELSIF OLD.state = 'break' AND NEW.state = 'online' THEN
    UPDATE break_periods SET ended_at = greatest(clock_timestamp(), started_at)
    WHERE session_id = NEW.id AND ended_at IS NULL;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER close_breaks AFTER UPDATE OF state, ended_at ON duty_sessions FOR EACH ROW
  EXECUTE FUNCTION close_breaks();

-- A reading that arrives after the vehicle's next session must not lower the vehicle's reading.
CREATE FUNCTION raise_vehicle_odometer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE vehicles SET last_odometer_km = NEW.end_odometer_km
  WHERE id = NEW.vehicle_id AND last_odometer_km < NEW.end_odometer_km;
  RETURN NULL;
END $$;

CREATE TRIGGER raise_vehicle_odometer AFTER UPDATE ON duty_sessions FOR EACH ROW
  WHEN (NEW.end_odometer_km IS DISTINCT FROM OLD.end_odometer_km)
  EXECUTE FUNCTION raise_vehicle_odometer();

CREATE FUNCTION record_trip_reassignment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'in_progress' THEN
    RAISE check_violation USING
      CONSTRAINT = 'trips_in_progress_not_reassigned',
      MESSAGE = format('driver_id of trip %s cannot change while its status is in_progress', OLD.id);
  END IF;
  NEW.previous_driver_ids := array_append(OLD.previous_driver_ids, OLD.driver_id);
  RETURN NEW;
END $$;

CREATE TRIGGER record_trip_reassignment BEFORE UPDATE ON trips FOR EACH ROW
  WHEN (NEW.driver_id <> OLD.driver_id)
  EXECUTE FUNCTION record_trip_reassignment();

CREATE FUNCTION set_trip_defaults() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.notes := coalesce(NEW.notes, '');
  IF NEW.status = 'in_progress' THEN
    NEW.started_at := coalesce(NEW.started_at, now());
  ELSIF NEW.status = 'completed' AND TG_OP = 'INSERT' THEN
    -- An imported trip counts in its own month, not in the month of the import.
    NEW.finished_at := coalesce(NEW.finished_at, NEW.started_at, NEW.scheduled_at);
  ELSIF NEW.status = 'completed' THEN
    NEW.finished_at := coalesce(NEW.finished_at, now());
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER set_trip_defaults BEFORE INSERT OR UPDATE ON trips FOR EACH ROW
  EXECUTE FUNCTION set_trip_defaults();

CREATE FUNCTION set_expense_defaults() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.note := coalesce(NEW.note, '');
  RETURN NEW;
END $$;

CREATE TRIGGER set_expense_defaults BEFORE INSERT OR UPDATE ON expenses FOR EACH ROW
  EXECUTE FUNCTION set_expense_defaults();

CREATE FUNCTION track_expense_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (NEW.status, NEW.reviewer_comment) IS DISTINCT FROM (OLD.status, OLD.reviewer_comment) THEN
    NEW.is_unread := NEW.status <> 'submitted';
    NEW.reviewed_at := CASE WHEN NEW.status <> 'submitted' THEN now() END;
  END IF;
  IF (NEW.type, NEW.amount, NEW.bill_date, NEW.note, NEW.photo_url)
    IS DISTINCT FROM (OLD.type, OLD.amount, OLD.bill_date, OLD.note, OLD.photo_url) THEN
    NEW.edited_at := clock_timestamp();
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER track_expense_changes BEFORE UPDATE ON expenses FOR EACH ROW
  EXECUTE FUNCTION track_expense_changes();

-- The validity of a check that the office approves runs from the approval.
CREATE FUNCTION set_face_check_resolution() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.resolved_at := now();
  RETURN NEW;
END $$;

CREATE TRIGGER set_face_check_resolution BEFORE UPDATE ON face_checks FOR EACH ROW
  WHEN (NEW.status <> OLD.status)
  EXECUTE FUNCTION set_face_check_resolution();

CREATE FUNCTION limit_enrolment_photos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock makes concurrent inserts count each other's rows.
  PERFORM FROM drivers WHERE id = NEW.driver_id FOR NO KEY UPDATE;
  IF (SELECT count(*) FROM enrolment_photos WHERE driver_id = NEW.driver_id) > 3 THEN
    RAISE check_violation USING
      CONSTRAINT = 'enrolment_photos_at_most_three',
      MESSAGE = format('driver %s already has 3 enrolment photos', NEW.driver_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER limit_enrolment_photos AFTER INSERT OR UPDATE OF driver_id ON enrolment_photos FOR EACH ROW
  EXECUTE FUNCTION limit_enrolment_photos();
