use clap::Parser;
use diesel::connection::SimpleConnection;
use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::Bool;
use meguri_server::config::Config;
use meguri_server::error::ApiResult;
use meguri_server::state::AppData;
use tempfile::TempDir;

use super::database::TestDatabase;
use super::{TestClient, wait_until};

/// The real application on a database and directories of its own, which are removed on drop.
pub struct TestApp {
    /// A client without a token.
    pub anonymous: TestClient,
    pub data: AppData,
    pub database: TestDatabase,
    /// Contains the media and mail directories.
    pub directory: TempDir,
}

impl TestApp {
    pub async fn new() -> Self {
        Self::with_config(|_| {}).await
    }

    pub async fn with_config(modify_config: impl FnOnce(&mut Config)) -> Self {
        let database = TestDatabase::create_migrated().await;
        let directory = TempDir::new().unwrap();
        let mut config = build_config(&database, &directory);
        modify_config(&mut config);
        // Only the first call in the process succeeds. The log is shown for failed tests.
        let _ = tracing_subscriber::fmt().with_env_filter("warn").with_test_writer().try_init();

        let data = AppData::new(config).unwrap();
        Self { anonymous: TestClient::new(&data).await, data, database, directory }
    }

    /// Runs queries in a transaction, to arrange or inspect state that the API does not expose.
    pub async fn run_query<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut PgConnection) -> ApiResult<T> + Send + 'static,
    ) -> T {
        self.data.state.database.write(query).await.unwrap()
    }

    pub async fn execute_sql(&self, statements: &str) {
        let statements = statements.to_owned();
        self.run_query(move |connection| Ok(connection.batch_execute(&statements)?)).await;
    }

    pub async fn evaluate_sql(&self, condition: &str) -> bool {
        let query = diesel::select(sql::<Bool>(condition));
        self.run_query(move |connection| Ok(query.get_result(connection)?)).await
    }

    /// Polls until the SQL expression `condition` is true.
    pub async fn wait_until_sql(&self, condition: &str) {
        wait_until(condition, async || self.evaluate_sql(condition).await).await;
    }
}

fn build_config(database: &TestDatabase, directory: &TempDir) -> Config {
    let create_subdirectory = |name: &str| {
        let path = directory.path().join(name);
        std::fs::create_dir(&path).unwrap();
        path.display().to_string()
    };
    Config::parse_from([
        "meguri-server",
        &format!("--database-url={}", database.url),
        "--database-pool-size=3",
        "--jwt-secret=0123456789abcdef0123456789abcdef",
        "--bind-address=127.0.0.1:0",
        "--public-url=http://127.0.0.1",
        &format!("--media-directory={}", create_subdirectory("media")),
        &format!("--mail-directory={}", create_subdirectory("mail")),
        "--mail-from=Meguri <no-reply@example.com>",
        "--contact-email=support@example.com",
    ])
}
