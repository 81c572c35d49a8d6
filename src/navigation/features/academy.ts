import { GroupEditorScreen } from '../../screens/academy/GroupEditorScreen';
import { InviteCodeScreen } from '../../screens/academy/InviteCodeScreen';
import { MembersScreen } from '../../screens/academy/MembersScreen';
import { ViewersScreen } from '../../screens/academy/ViewersScreen';
import type { Feature } from '../feature';

export const academyFeature: Feature = {
  screens: { InviteCode: InviteCodeScreen, Members: MembersScreen, Viewers: ViewersScreen },
  fullScreens: { GroupEditor: GroupEditorScreen },
};
