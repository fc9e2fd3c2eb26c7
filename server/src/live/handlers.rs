use actix_web::{HttpRequest, HttpResponse, get, web};

use super::LiveHub;
use super::connection::serve_connection;
use crate::state::AppState;

const MAX_MESSAGE_BYTES: usize = 4 * 1024;

/// Open a WebSocket for live updates.
///
/// The client sends `{token, eventIds}` after connecting and whenever either changes. `token` may be null, and
/// `eventIds` has at most 100 elements. The server replies `{type: "subscribed"}`, then sends
/// `{type: "catalog", eventId}` for those events. With a valid token it also sends `{type: "checks", eventId}`,
/// `{type: "application", applicationId}` and `{type: "messages"}`. Any other client message closes the socket
/// with code 1008. Code 1012 means that updates may have been lost: reconnect, then refresh.
#[utoipa::path(tag = "live", responses((status = SWITCHING_PROTOCOLS)))]
#[get("/live")]
pub async fn open_live_connection(
    request: HttpRequest,
    payload: web::Payload,
    state: web::Data<AppState>,
    hub: web::Data<LiveHub>,
) -> actix_web::Result<HttpResponse> {
    let (response, session, messages) = actix_ws::handle(&request, payload)?;
    let messages = messages
        .max_frame_size(MAX_MESSAGE_BYTES)
        .aggregate_continuations()
        .max_continuation_size(MAX_MESSAGE_BYTES);
    actix_web::rt::spawn(serve_connection(state.into_inner(), hub.into_inner(), session, messages));
    Ok(response)
}
