import { onRequest } from 'firebase-functions/https';
import { defineString, projectID } from 'firebase-functions/params';
import {
  formatSignInQuery,
  SIGN_IN_URL_PREFIX,
  type SignInLink,
} from '../../../src/domain/account/signInCode';
import { BUTTON_STYLE } from './mailLayout';

const signInPageUrl = defineString('SIGN_IN_PAGE_URL', {
  default: '',
  description: 'The address of the signInPage function. Empty selects its default address.',
});

const PAGE_HTML = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Open Rallyform</title>
<body style="margin:0;padding:25vh 24px 0;background:#151718;color:#FFFFFF;font:17px/1.5 system-ui,sans-serif;text-align:center">
<h1>Rallyform</h1>
<p><a id="appLink" style="${BUTTON_STYLE}">Open the app</a></p>
<p>Is the app on another phone? Type the code from the email there.</p>
<script>
document.getElementById('appLink').href = '${SIGN_IN_URL_PREFIX}' + location.hash.slice(1);
</script>
</html>`;

/** The code is in the fragment, which reaches no server log, and loading the page does not use it. */
export function buildSignInPageUrl(link: SignInLink): string {
  const pageUrl =
    signInPageUrl.value() ||
    `https://us-central1-${projectID.value()}.cloudfunctions.net/signInPage`;
  return `${pageUrl}#${formatSignInQuery(link)}`;
}

/** Many mail clients remove links with a custom scheme, so a mail links to this HTTPS page. */
export const signInPage = onRequest((_request, response) => {
  response.set('cache-control', 'public, max-age=3600').send(PAGE_HTML);
});
