import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen';
import { GroupAssessmentEditorScreen } from '../../screens/groupAssessments/GroupAssessmentEditorScreen';
import { GroupAssessmentsScreen } from '../../screens/groupAssessments/GroupAssessmentsScreen';
import { InjuryEditorScreen } from '../../screens/injuries/InjuryEditorScreen';
import { ChildScreen } from '../../screens/parent/ChildScreen';
import { DashboardListScreen } from '../../screens/staff/DashboardListScreen';
import { DashboardScreen } from '../../screens/staff/DashboardScreen';
import { PlayerListScreen } from '../../screens/staff/PlayerListScreen';
import { PlayerProfileScreen } from '../../screens/staff/PlayerProfileScreen';
import { RosterScreen } from '../../screens/staff/RosterScreen';
import type { Feature } from '../feature';

export const staffFeature: Feature = {
  screens: {
    Dashboard: DashboardScreen,
    DashboardList: DashboardListScreen,
    Roster: RosterScreen,
    PlayerList: PlayerListScreen,
    PlayerProfile: PlayerProfileScreen,
    GroupAssessments: GroupAssessmentsScreen,
    Child: ChildScreen,
  },
  fullScreens: {
    Attendance: AttendanceScreen,
    GroupAssessmentEditor: GroupAssessmentEditorScreen,
    InjuryEditor: InjuryEditorScreen,
  },
};
