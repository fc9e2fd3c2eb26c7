export { getHallRouter } from './hallRouter';
export { shortenRoute } from './shortenRoute';
