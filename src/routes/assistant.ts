export type AssistantRoutes = {
  ParentQuestionnaire: undefined;
  ParentAssessmentResult: { assessmentId: string };
};
