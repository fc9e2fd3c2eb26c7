//! Applications that were stored before the migration `add_payment_totals`.

use diesel::connection::SimpleConnection;
use diesel::prelude::*;
use diesel_migrations::{FileBasedMigrations, MigrationHarness};
use meguri_server::applications::{ApplicationRow, ApplicationStatus};
use meguri_server::schema::applications;

use crate::support::TestDatabase;

const MIGRATION_NAME: &str = "2027-01-09-001000_add_payment_totals";
const INSERT_UNPAID_APPLICATION: &str = "
    INSERT INTO users (display_name) VALUES ('Hana');
    INSERT INTO events (name, start_date, end_date, venue_name) VALUES ('Fair', '2099-08-14', '2099-08-14', 'Hall');
    INSERT INTO circles (name, owner_user_id) SELECT 'Moon Press', id FROM users;
    INSERT INTO applications (event_id, circle_id, snapshot, status, fee_yen, submitted_at)
    VALUES (1, 1, '{}', 'submitted_unpaid', 7000, now())";

/// Runs `statements` on an unpaid application in the earlier schema, then migrates.
fn migrate_database(database: &TestDatabase, statements: &str) -> PgConnection {
    let mut connection = PgConnection::establish(&database.url).unwrap();
    let source = FileBasedMigrations::find_migrations_directory().unwrap();
    let migrations = connection.pending_migrations(source.clone()).unwrap();
    for migration in migrations.iter().take_while(|migration| migration.name().to_string() != MIGRATION_NAME)
    {
        connection.run_migration(migration).unwrap();
    }
    connection.batch_execute(&format!("{INSERT_UNPAID_APPLICATION}; {statements}")).unwrap();
    connection.run_pending_migrations(source).unwrap();
    connection
}

fn migrate_application(statements: &str) -> ApplicationRow {
    let database = TestDatabase::create_empty();
    let mut connection = migrate_database(&database, statements);
    applications::table.select(ApplicationRow::as_select()).first(&mut connection).unwrap()
}

#[test]
fn unpaid_application_owes_its_whole_fee() {
    assert_eq!(migrate_application("").get_outstanding_yen(), 7000);
}

#[test]
fn payment_without_a_deposit_counts_as_confirmed_manually() {
    let application = migrate_application("UPDATE applications SET status = 'paid', paid_at = now()");

    assert_eq!((application.received_yen, application.manually_confirmed_yen), (7000, 7000));
}

#[test]
fn payment_with_two_deposits_keeps_its_recorded_amount() {
    let application = migrate_application(
        "UPDATE applications SET status = 'accepted', paid_at = now();
         INSERT INTO statement_rows (fingerprint, deposit_date, amount_yen, payer, status, review_reason, application_id)
         VALUES ('1', '2099-06-01', 7000, 'SATO', 'confirmed', NULL, 1),
             ('2', '2099-06-02', 7000, 'SATO', 'matched', 'already_paid', 1)",
    );

    assert_eq!((application.received_yen, application.manually_confirmed_yen), (7000, 0));
}

#[test]
fn deposit_for_a_cancelled_application_stays_a_refund_due() {
    let application = migrate_application(
        "UPDATE applications SET status = 'cancelled', paid_at = now(), refund_yen = 6780",
    );

    assert_eq!((application.received_yen, application.get_refund_due_yen()), (6780, 6780));
}

#[test]
fn sent_refund_counts_as_refunded() {
    let application = migrate_application(
        "UPDATE applications SET status = 'rejected', paid_at = now(), refund_yen = 7000, refunded_at = now()",
    );

    assert_eq!((application.refunded_yen, application.get_refund_due_yen()), (7000, 0));
}

#[test]
fn pending_deletion_request_cancels_the_unpaid_application() {
    let application = migrate_application("UPDATE users SET deletion_requested_at = now()");

    assert_eq!(application.status, ApplicationStatus::Cancelled);
}

#[test]
fn payment_that_omits_received_yen_is_refused() {
    let database = TestDatabase::create_empty();
    let mut connection = migrate_database(&database, "");

    let error = connection.batch_execute("UPDATE applications SET status = 'paid'").unwrap_err();

    assert!(error.to_string().contains("applications_fee_received_check"), "{error}");
}

#[test]
fn refund_due_that_omits_received_yen_is_refused() {
    let database = TestDatabase::create_empty();
    let mut connection = migrate_database(&database, "UPDATE applications SET status = 'cancelled'");

    let error = connection.batch_execute("UPDATE applications SET refund_yen = 7000").unwrap_err();

    assert!(error.to_string().contains("applications_refund_total_check"), "{error}");
}

#[test]
fn sent_refund_that_omits_refunded_yen_is_refused() {
    let database = TestDatabase::create_empty();
    let rejection = "UPDATE applications SET status = 'rejected', paid_at = now(), refund_yen = 7000";
    let mut connection = migrate_database(&database, rejection);

    let error = connection.batch_execute("UPDATE applications SET refunded_at = now()").unwrap_err();

    assert!(error.to_string().contains("applications_refund_total_check"), "{error}");
}
