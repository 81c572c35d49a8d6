import type { GroupAssessment, TemplateId } from '../domain/groupAssessments/schemas';
import type { DashboardListName } from '../domain/staff/dashboard';

export type StaffRoutes = {
  /** A null `groupId` covers every group. */
  DashboardList: { listName: DashboardListName; groupId: string | null };
  PlayerList: { title: string; subtitle: string; playerIds: string[] };
  PlayerProfile: { playerId: string };
  Attendance: { groupId: string };
  GroupAssessments: { groupId: string };
  GroupAssessmentEditor: { groupId: string; template: TemplateId; assessment?: GroupAssessment };
  InjuryEditor: { playerId: string };
};
