//! Extractors that identify the caller from the `Authorization` header.

use std::ops::Deref;

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest, web};
use anyhow::Context;
use futures_util::future::LocalBoxFuture;

use super::{errors, sessions};
use crate::error::{ApiError, ApiResult};
use crate::ids::{SessionId, UserId};
use crate::state::AppState;
use crate::users::UserRow;

/// The signed-in user. Dereferences to its `UserRow`.
#[derive(Clone)]
pub struct CurrentUser {
    pub session_id: SessionId,
    pub row: UserRow,
}

/// The caller of a public endpoint: `None` without a token. An invalid token is still 401.
#[derive(Clone)]
pub struct Viewer(pub Option<CurrentUser>);

/// A signed-in administrator. Any other user gets 403.
pub struct Administrator(pub CurrentUser);

impl Deref for CurrentUser {
    type Target = UserRow;

    fn deref(&self) -> &UserRow {
        &self.row
    }
}

impl Viewer {
    pub fn get_user_id(&self) -> Option<UserId> {
        self.0.as_ref().map(|user| user.id)
    }
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<CurrentUser> {
    let session_id = state.token_keys.verify_token(token)?;
    let row =
        state.database.read(move |connection| sessions::find_session_user(connection, session_id)).await?;
    Ok(CurrentUser { session_id, row: row.ok_or(ApiError::Unauthorized)? })
}

async fn authenticate_request(request: HttpRequest) -> ApiResult<Option<CurrentUser>> {
    let Some(authorization) = request.headers().get(header::AUTHORIZATION) else {
        return Ok(None);
    };
    let token = parse_bearer_token(authorization).ok_or(ApiError::Unauthorized)?;
    let state = request.app_data::<web::Data<AppState>>().context("AppState is not registered")?;
    authenticate_token(state, token).await.map(Some)
}

fn parse_bearer_token(authorization: &header::HeaderValue) -> Option<&str> {
    let (scheme, token) = authorization.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = authenticate_request(request.clone());
        Box::pin(async move { user.await?.ok_or(ApiError::Unauthorized) })
    }
}

impl FromRequest for Viewer {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = authenticate_request(request.clone());
        Box::pin(async move { user.await.map(Self) })
    }
}

impl FromRequest for Administrator {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let user = CurrentUser::from_request(request, payload);
        Box::pin(async move {
            let user = user.await?;
            if !user.is_administrator {
                return Err(errors::administrator_required());
            }
            Ok(Self(user))
        })
    }
}
