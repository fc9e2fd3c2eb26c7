export { getHallRouter } from './hallRouter';
export { findRouteLegs } from './routeLegs';
export { shortenRoute } from './shortenRoute';
