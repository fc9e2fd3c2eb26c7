//! Uploads, and the files in the media directory.

use std::path::{Path, PathBuf};

use actix_web::test::TestRequest;
use meguri_server::ids::EventId;

use super::images::build_png;
use super::{TestApp, TestClient, TestResponse};

pub const FORM_CONTENT_TYPE: &str = "multipart/form-data; boundary=boundary";

/// The file is always declared as a JPEG, whatever it is.
pub fn build_file_form(bytes: &[u8]) -> Vec<u8> {
    let part_header = "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"photo.jpg\"\r\n\
                       Content-Type: image/jpeg\r\n\r\n";
    [part_header.as_bytes(), bytes, b"\r\n--boundary--\r\n"].concat()
}

impl TestClient {
    /// `query` is the query string of `POST /media`.
    pub async fn upload_media(&self, query: &str, bytes: &[u8]) -> TestResponse {
        self.post_media_form(query, build_file_form(bytes)).await
    }

    pub async fn post_media_form(&self, query: &str, body: Vec<u8>) -> TestResponse {
        let request = TestRequest::post()
            .uri(&format!("/media?{query}"))
            .insert_header(("Content-Type", FORM_CONTENT_TYPE))
            .set_payload(body);
        self.send_request(request).await
    }

    /// Returns the URL of the stored file.
    pub async fn upload_valid_media(&self, query: &str, bytes: &[u8]) -> String {
        self.upload_media(query, bytes).await.expect_success()["url"].as_str().unwrap().to_owned()
    }

    pub async fn upload_image(&self) -> String {
        self.upload_valid_media("purpose=artwork", &build_png(8, 8)).await
    }

    /// Uploads a cut of the size that `build_event_input` requires.
    pub async fn upload_cut(&self, event_id: EventId) -> String {
        self.upload_valid_media(&format!("purpose=cut&eventId={event_id}"), &build_png(635, 903)).await
    }
}

impl TestApp {
    /// Lists every file under the media directory, temporary ones included.
    pub fn list_media_files(&self) -> Vec<PathBuf> {
        list_files(&self.data.state.config.media_directory)
    }
}

pub fn list_files(path: &Path) -> Vec<PathBuf> {
    if path.is_file() {
        return vec![path.to_owned()];
    }
    path.read_dir().unwrap().flat_map(|entry| list_files(&entry.unwrap().path())).collect()
}
