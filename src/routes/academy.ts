export type AcademyRoutes = {
  /** Without `groupId` it creates a group. */
  GroupEditor: { groupId?: string };
  Members: undefined;
  InviteCode: undefined;
  Viewers: { playerId: string };
};
