export const LOCAL_VALUES_TABLE = `
  CREATE TABLE local_values (
    scope TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (scope, key)
  ) WITHOUT ROWID;`;

export const RECORD_TABLES = `
  -- AUTOINCREMENT never reuses a key, so a removed binder's rows can be deleted in batches.
  CREATE TABLE binders (
    binder_key INTEGER PRIMARY KEY AUTOINCREMENT,
    binder_id TEXT UNIQUE,
    owner_name TEXT NOT NULL,
    role TEXT NOT NULL,
    member_id TEXT
  );

  CREATE TABLE records (
    binder_key INTEGER NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    validity TEXT NOT NULL,
    parent_id TEXT,
    group_key TEXT,
    sort_time INTEGER NOT NULL,
    changed_at INTEGER NOT NULL,
    deleted_at INTEGER,
    is_pending INTEGER NOT NULL,
    asset_state TEXT,
    server_created_at INTEGER,
    server_modified_at INTEGER,
    change_tag TEXT,
    json TEXT NOT NULL,
    server_json TEXT,
    system_fields TEXT,
    UNIQUE (binder_key, id)
  );
  CREATE INDEX records_by_time ON records (binder_key, type, sort_time);
  CREATE INDEX records_by_parent ON records (binder_key, type, parent_id, sort_time)
    WHERE parent_id IS NOT NULL;
  CREATE INDEX records_by_group ON records (binder_key, type, group_key, sort_time)
    WHERE group_key IS NOT NULL;
  CREATE INDEX records_by_change ON records (binder_key, type, changed_at);
  CREATE INDEX deleted_records ON records (binder_key, type, deleted_at)
    WHERE deleted_at IS NOT NULL;
  CREATE INDEX pending_records ON records (binder_key) WHERE is_pending = 1;
  CREATE INDEX unreadable_records ON records (binder_key)
    WHERE validity IN ('invalidFields', 'malformed');
  CREATE INDEX missing_assets ON records (binder_key) WHERE asset_state = 'missing';`;

/** Marks the cached totals that depend on a row of `records` as stale. */
const INVALIDATE_OLD_ROW = `
    UPDATE dose_totals SET baseline_key = NULL
      WHERE OLD.type = 'doseEvent' AND binder_key = OLD.binder_key
        AND medication_id = OLD.parent_id AND month = substr(OLD.group_key, 1, 7);
    DELETE FROM inventory_baselines
      WHERE OLD.type = 'inventoryAdjustment' AND binder_key = OLD.binder_key
        AND medication_id = OLD.parent_id;`;

const INVALIDATE_NEW_ROW = `
    INSERT INTO dose_totals (binder_key, medication_id, month, first_given_at, last_given_at)
      SELECT NEW.binder_key, NEW.parent_id, substr(NEW.group_key, 1, 7), NEW.sort_time, NEW.sort_time
      WHERE NEW.type = 'doseEvent' AND NEW.validity = 'valid'
      ON CONFLICT DO UPDATE SET baseline_key = NULL,
        first_given_at = min(first_given_at, NEW.sort_time),
        last_given_at = max(last_given_at, NEW.sort_time);
    DELETE FROM inventory_baselines
      WHERE NEW.type = 'inventoryAdjustment' AND binder_key = NEW.binder_key
        AND medication_id = NEW.parent_id;`;

/** The triggers only invalidate; `inventoryCache.ts` recomputes a stale value when it is read. */
export const INVENTORY_CACHE_TABLES = `
  CREATE TABLE inventory_baselines (
    binder_key INTEGER NOT NULL,
    medication_id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (binder_key, medication_id)
  ) WITHOUT ROWID;

  -- One row for each month of doseDate. given_thousandths is valid only for baseline_key.
  CREATE TABLE dose_totals (
    binder_key INTEGER NOT NULL,
    medication_id TEXT NOT NULL,
    month TEXT NOT NULL,
    first_given_at INTEGER NOT NULL,
    last_given_at INTEGER NOT NULL,
    baseline_key TEXT,
    given_thousandths INTEGER,
    PRIMARY KEY (binder_key, medication_id, month)
  ) WITHOUT ROWID;

  CREATE TRIGGER record_inserted AFTER INSERT ON records
  BEGIN ${INVALIDATE_NEW_ROW} END;
  CREATE TRIGGER record_updated AFTER UPDATE ON records
  BEGIN ${INVALIDATE_OLD_ROW} ${INVALIDATE_NEW_ROW} END;
  CREATE TRIGGER record_deleted AFTER DELETE ON records
  BEGIN ${INVALIDATE_OLD_ROW} END;
  CREATE TRIGGER binder_deleted AFTER DELETE ON binders
  BEGIN
    DELETE FROM inventory_baselines WHERE binder_key = OLD.binder_key;
    DELETE FROM dose_totals WHERE binder_key = OLD.binder_key;
  END;`;

/** Adds `change` to the count of the member who completed the task in `row`. */
function createTaskCountUpdate(row: 'OLD' | 'NEW', change: 1 | -1): string {
  return `INSERT INTO done_task_counts
    SELECT ${row}.binder_key, ${row}.parent_id, ${change}
    WHERE ${row}.type = 'task' AND ${row}.parent_id IS NOT NULL AND ${row}.deleted_at IS NULL
    ON CONFLICT DO UPDATE SET task_count = task_count + excluded.task_count;`;
}

export const TASK_COUNT_TABLE = `
  CREATE TABLE done_task_counts (
    binder_key INTEGER NOT NULL,
    member_id TEXT NOT NULL,
    task_count INTEGER NOT NULL,
    PRIMARY KEY (binder_key, member_id)
  ) WITHOUT ROWID;

  CREATE TRIGGER task_inserted AFTER INSERT ON records WHEN NEW.type = 'task'
  BEGIN ${createTaskCountUpdate('NEW', 1)} END;
  CREATE TRIGGER task_updated AFTER UPDATE ON records WHEN 'task' IN (OLD.type, NEW.type)
  BEGIN ${createTaskCountUpdate('OLD', -1)} ${createTaskCountUpdate('NEW', 1)} END;
  CREATE TRIGGER task_deleted AFTER DELETE ON records WHEN OLD.type = 'task'
  BEGIN ${createTaskCountUpdate('OLD', -1)} END;
  CREATE TRIGGER binder_tasks_deleted AFTER DELETE ON binders
  BEGIN DELETE FROM done_task_counts WHERE binder_key = OLD.binder_key; END;`;
