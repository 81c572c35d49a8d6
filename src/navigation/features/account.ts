import { ProfileScreen } from '../../screens/account/ProfileScreen';
import type { Feature } from '../feature';

export const accountFeature: Feature = { screens: { Profile: ProfileScreen } };
