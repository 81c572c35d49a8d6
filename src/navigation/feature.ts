import type { ComponentType } from 'react';
import type { AppRoutes, ScreenProps } from '../routes';

export type ScreenMap = { [Name in keyof AppRoutes]?: ComponentType<ScreenProps<Name>> };

/** What one area of the app adds to the signed-in navigator. */
export interface Feature {
  /** Shown inside the current tab. */
  screens?: ScreenMap;
  /** Shown over the tab bar. */
  fullScreens?: ScreenMap;
  /** Mounted once for an onboarded account, to run the area's background work. */
  BackgroundTask?: ComponentType;
}
