import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { PrivacyScreen } from '../../screens/account/PrivacyScreen';
import { ProfileEditorScreen } from '../../screens/account/ProfileEditorScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import type { Feature } from '../feature';

export const accountFeature: Feature = {
  screens: { Profile: ProfileScreen, Privacy: PrivacyScreen },
  fullScreens: { ProfileEditor: ProfileEditorScreen, DeleteAccount: DeleteAccountScreen },
};
