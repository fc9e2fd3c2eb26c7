use actix_web::dev::Payload;
use actix_web::http::header::ContentLength;
use actix_web::{FromRequest, HttpMessage, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use crate::error::ApiResult;
use crate::language::LocalizedText;
use crate::tables::{MAX_FILE_BYTES, RowErrors, TableFile, TextEncoding, describe_oversized_file};

const DEFAULT_FILE_NAME: &str = "upload";

/// A CSV or XLSX file as the raw request body: at most 20 MB and 100,000 rows.
/// An invalid file is 422 `invalid_file` with `rowErrors`, in a dry run too.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct FileBytes(pub Vec<u8>);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct UploadQuery {
    /// The name by which errors refer to the file.
    file_name: Option<String>,
    /// The text encoding of a CSV file. The default is UTF-8.
    #[serde(default)]
    #[param(inline)]
    encoding: TextEncoding,
}

/// A file in the request body. It is not read until the handler, having authorized the caller, asks for it.
pub struct Upload {
    query: UploadQuery,
    declared_byte_count: usize,
    payload: web::Payload,
}

impl Upload {
    pub async fn read_file(self) -> ApiResult<TableFile> {
        let name = self.query.file_name.unwrap_or_else(|| DEFAULT_FILE_NAME.to_owned());
        if self.declared_byte_count > MAX_FILE_BYTES {
            return Err(RowErrors::for_file(&name, describe_oversized_file()).into());
        }
        let bytes = self
            .payload
            .to_bytes_limited(MAX_FILE_BYTES)
            .await
            .map_err(|_| RowErrors::for_file(&name, describe_oversized_file()))?
            .map_err(|_| RowErrors::for_file(&name, describe_interrupted_upload()))?;
        Ok(TableFile { name, bytes, encoding: self.query.encoding })
    }
}

impl FromRequest for Upload {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, actix_web::Result<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let declared_byte_count =
            request.get_header::<ContentLength>().map_or(0, |length| length.into_inner());
        let query = web::Query::<UploadQuery>::extract(request);
        let payload = web::Payload::from_request(request, payload);
        Box::pin(async move {
            Ok(Self { query: query.await?.into_inner(), declared_byte_count, payload: payload.await? })
        })
    }
}

fn describe_interrupted_upload() -> LocalizedText {
    LocalizedText::new(
        "The upload was interrupted. Please try again.",
        "アップロードが中断されました。もう一度お試しください。",
    )
}
