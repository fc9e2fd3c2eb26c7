use std::convert::Infallible;
use std::future::{Ready, ready};
use std::net::{IpAddr, SocketAddr};

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest, web};

use crate::state::AppState;

/// The client's IPv4 address, or its IPv6 /64 network, within which a client can choose any address.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct ClientAddress(Option<IpAddr>);

impl FromRequest for ClientAddress {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let forwarded_address =
            if is_trusted_proxy(request) { parse_forwarded_address(request) } else { None };
        let peer_address = request.peer_addr().map(|socket| socket.ip());
        ready(Ok(Self(forwarded_address.or(peer_address).map(truncate_to_network))))
    }
}

/// A loopback peer is trusted by default. Otherwise every client of a proxy on this host would have the same
/// address, and one client's failed sign-ins would lock an account for its owner.
fn is_trusted_proxy(request: &HttpRequest) -> bool {
    let trust_proxy = request.app_data::<web::Data<AppState>>().and_then(|state| state.config.trust_proxy);
    let is_loopback = request.peer_addr().is_some_and(|socket| socket.ip().to_canonical().is_loopback());
    trust_proxy.unwrap_or(is_loopback)
}

/// Takes the last entry of `X-Forwarded-For`, which the proxy appended. The client controls earlier entries.
fn parse_forwarded_address(request: &HttpRequest) -> Option<IpAddr> {
    let value = request.headers().get_all(header::X_FORWARDED_FOR).last()?.to_str().ok()?;
    let entry = value.rsplit(',').next()?.trim();
    entry.parse().or_else(|_| entry.parse::<SocketAddr>().map(|socket| socket.ip())).ok()
}

fn truncate_to_network(address: IpAddr) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => {
            let mut segments = address.segments();
            segments[4..].fill(0);
            IpAddr::from(segments)
        }
        address => address,
    }
}
