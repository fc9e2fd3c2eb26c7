use std::time::Duration;

use tokio::runtime::{Builder, Handle, Runtime};

const BUILD_THREAD_COUNT: usize = 2;
const BUILD_THREAD_IDLE_TIMEOUT: Duration = Duration::from_hours(24);

/// Dedicated threads for builds. The allocator retains a build's peak memory per thread, so builds on the
/// shared blocking pool would multiply the resident size.
pub struct BuildRuntime {
    pub handle: Handle,
    /// `None` only during drop.
    runtime: Option<Runtime>,
}

impl BuildRuntime {
    pub fn new() -> std::io::Result<Self> {
        let runtime = Builder::new_multi_thread()
            .thread_name("catalog-build")
            .worker_threads(1)
            .max_blocking_threads(BUILD_THREAD_COUNT)
            .thread_keep_alive(BUILD_THREAD_IDLE_TIMEOUT)
            .enable_time()
            .build()?;
        Ok(Self { handle: runtime.handle().clone(), runtime: Some(runtime) })
    }
}

impl Drop for BuildRuntime {
    /// `Runtime`'s own drop blocks, which panics in an async context.
    fn drop(&mut self) {
        if let Some(runtime) = self.runtime.take() {
            runtime.shutdown_background();
        }
    }
}
