-- Copies every table, and defines the procedure that restores the copies.
CREATE SCHEMA snapshot;

-- A table is created after the tables that it refers to, so OID order satisfies the foreign keys.
CREATE TABLE snapshot.table_names AS
SELECT oid AS table_oid, relname AS table_name FROM pg_class
WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND NOT starts_with(relname, '_');

DO $$
DECLARE
    name text;
    deletions text = '';
    insertions text = '';
BEGIN
    FOR name IN SELECT table_name FROM snapshot.table_names ORDER BY table_oid LOOP
        EXECUTE format('CREATE TABLE snapshot.%1$I AS TABLE %1$I', name);
        deletions = format('DELETE FROM %I;', name) || deletions;
        insertions = insertions || format('INSERT INTO %1$I OVERRIDING SYSTEM VALUE TABLE snapshot.%1$I;', name);
    END LOOP;
    EXECUTE format(
        'CREATE PROCEDURE snapshot.restore_tables() LANGUAGE plpgsql AS %L',
        'BEGIN ' || deletions || insertions || ' END'
    );
END $$;
