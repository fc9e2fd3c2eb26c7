use std::io::{BufWriter, IntoInnerError, Read};
use std::sync::Arc;
use std::time::Instant;

use actix_web::web;
use anyhow::Context;
use bytes::Bytes;
use flate2::read::GzDecoder;
use flate2::write::GzEncoder;
use flate2::{Compression, CrcWriter};
use tokio::sync::OnceCell;

use super::model::Catalog;
use crate::error::ApiResult;

#[derive(Clone)]
pub struct EncodedCatalog {
    pub version: i32,
    pub gzip: Bytes,
    pub json_length: usize,
    pub built_at: Instant,
    /// About five times the size of `gzip`, so it is filled only when a client does not accept gzip.
    json: Arc<OnceCell<Bytes>>,
}

impl EncodedCatalog {
    pub fn new(version: i32, gzip: Bytes, json_length: usize) -> Self {
        Self { version, gzip, json_length, built_at: Instant::now(), json: Arc::default() }
    }

    pub async fn from_catalog(catalog: Catalog) -> ApiResult<Self> {
        web::block(move || {
            // `CrcWriter` counts the uncompressed bytes.
            let mut writer =
                BufWriter::new(CrcWriter::new(GzEncoder::new(Vec::new(), Compression::default())));
            serde_json::to_writer(&mut writer, &catalog).context("cannot serialize the catalog")?;
            let counter = writer.into_inner().map_err(IntoInnerError::into_error)?;
            let json_length = counter.crc().amount() as usize;
            Ok(Self::new(catalog.catalog_version, counter.into_inner().finish()?.into(), json_length))
        })
        .await?
    }

    pub async fn get_json(&self) -> ApiResult<Bytes> {
        self.json.get_or_try_init(|| self.decompress_json()).await.cloned()
    }

    pub fn count_bytes(&self) -> u32 {
        u32::try_from(self.json_length + self.gzip.len()).unwrap_or(u32::MAX)
    }

    async fn decompress_json(&self) -> ApiResult<Bytes> {
        let (gzip, json_length) = (self.gzip.clone(), self.json_length);
        web::block(move || {
            let mut json = Vec::with_capacity(json_length);
            GzDecoder::new(gzip.as_ref()).read_to_end(&mut json)?;
            Ok(json.into())
        })
        .await?
    }
}
