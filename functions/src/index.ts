import { onCall } from 'firebase-functions/https';
import { dispatchCall } from './core/dispatch';
import { SERVER_FEATURES } from './features';

const handlers = SERVER_FEATURES.flatMap(feature => feature.handlers);
const secrets = SERVER_FEATURES.flatMap(feature => feature.secrets ?? []);

export const api = onCall({ secrets, timeoutSeconds: 300 }, request =>
  dispatchCall(handlers, request),
);

export const triggers = Object.assign({}, ...SERVER_FEATURES.map(feature => feature.triggers));

export { signInPage } from './account/signInPage';
