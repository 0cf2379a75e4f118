import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProFeature } from '../domain/entitlement';
import type { ProcedureType } from '../domain/procedures/procedure';

export type TabParamList = {
  Home: undefined;
  Schedule: undefined;
  Calendar: undefined;
  Procedures: undefined;
  Simulator: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventDetail: { eventId: string };
  Backfilled: { companyId: string };
  /** Without `procedureId`, records a new procedure. */
  ProcedureForm: {
    companyId: string;
    type: ProcedureType;
    procedureId?: string;
  };
  ProcedureDetail: { companyId: string; procedureId: string };
  Settings: undefined;
  Companies: undefined;
  /** Without parameters, adds a company. */
  CompanyForm: { companyId: string } | undefined;
  Paywall: { feature?: ProFeature };
  Legal: { page: 'terms' | 'privacy' };
};

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
