import { DATA_AUDIENCES, DATA_CONTROLS, STORED_PLAYER_DATA } from '../../../src/data/privacy';
import { GUARDIAN_CODE_LIFETIME_HOURS } from '../../../src/domain/account/guardianApproval';
import { SIGN_IN_CODE_LIFETIME_MIN, type SignInLink } from '../../../src/domain/account/signInCode';
import {
  renderCode,
  type RenderedMail,
  renderLink,
  renderList,
  renderMail,
  renderParagraph,
} from './mailLayout';
import { buildSignInPageUrl } from './signInPage';

const SUBJECTS: Record<SignInLink['purpose'], string> = {
  signIn: 'Your Rallyform sign-in code',
  passwordReset: 'Reset your Rallyform password',
  reauthentication: "Confirm it's you in Rallyform",
};

export function buildSignInMail(link: SignInLink): RenderedMail {
  // A reauthentication belongs to the screen that is already open, so a link has nothing to open.
  const linkBlocks =
    link.purpose === 'reauthentication'
      ? []
      : [renderLink('Open Rallyform', buildSignInPageUrl(link))];
  return renderMail(SUBJECTS[link.purpose], [
    renderParagraph('Type this code in the app:'),
    renderCode(link.code),
    ...linkBlocks,
    renderParagraph(
      `The code works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. Never share it. If you didn't ask for it, you can ignore this email.`,
    ),
  ]);
}

export function buildGuardianMail(
  player: { displayName: string; email: string },
  code: string,
): RenderedMail {
  return renderMail('Your child needs your approval to use Rallyform', [
    renderParagraph(
      `${player.displayName.replace(/\s+/g, ' ')} (${player.email}) would like to use Rallyform, a training app for junior tennis players, and named you as their parent or guardian.`,
    ),
    renderList('What the app stores', Object.values(STORED_PLAYER_DATA)),
    renderList('Who can see it', Object.values(DATA_AUDIENCES)),
    renderList('Your say', Object.values(DATA_CONTROLS)),
    renderParagraph('If you approve, type this code in the app on their phone:'),
    renderCode(code),
    renderParagraph(
      `The code works once, for ${GUARDIAN_CODE_LIFETIME_HOURS} hours. If you don't approve, or don't know this player, ignore this email and keep the code to yourself.`,
    ),
  ]);
}
