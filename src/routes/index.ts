import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './account';
import type { ReadinessRoutes } from './readiness';
import type { HealthRoutes } from './health';
import type { TrainingRoutes } from './training';
import type { AcademyRoutes } from './academy';
import type { StaffRoutes } from './staff';
import type { VideoRoutes } from './video';
import type { AnalysisRoutes } from './analysis';
import type { NutritionRoutes } from './nutrition';
import type { AssistantRoutes } from './assistant';

export type AppRoutes = { Tabs: { screen: `${TabRootName}Tab` } | undefined } & AccountRoutes &
  ReadinessRoutes &
  HealthRoutes &
  TrainingRoutes &
  AcademyRoutes &
  StaffRoutes &
  VideoRoutes &
  AnalysisRoutes &
  NutritionRoutes &
  AssistantRoutes &
  Record<TabRootName, undefined>;

export type TabRootName =
  | 'Today'
  | 'Training'
  | 'Video'
  | 'Ask'
  | 'Profile'
  | 'Dashboard'
  | 'Roster'
  | 'Child'
  | 'Assessments';

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
