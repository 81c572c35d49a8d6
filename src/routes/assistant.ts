export type AssistantRoutes = {};
