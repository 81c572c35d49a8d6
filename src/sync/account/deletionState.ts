import type { Preference } from '../../store/preferencesSlice';

/** Outlasts the user document and the sign-in, which the server removes before it answers. */
export const DELETION_STARTED_PREFERENCE: Preference<boolean> = {
  name: 'isDeletionStarted',
  defaultValue: false,
};
