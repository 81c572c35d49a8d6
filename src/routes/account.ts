import type { CodeRequest } from '../domain/account/signInCode';
import type { Role } from '../domain/account/user';

export type AccountRoutes = {
  // Signed out.
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  /** `code` comes from a mailed link. */
  SignInCode: CodeRequest & { code?: string };
  // Onboarding.
  RoleChoice: undefined;
  OnboardingDetails: { role: Role };
  GuardianStep: undefined;
  AcademyStep: undefined;
  HealthStep: undefined;
  AccountMenu: undefined;
  // Signed in.
  ProfileEditor: undefined;
  DeleteAccount: undefined;
  // Every navigator.
  Privacy: undefined;
};
