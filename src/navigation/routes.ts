import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Assessment, AssessmentSetting } from '../domain/assessment';
import type { HelpLink } from '../domain/helpLink';
import type { SituationId } from '../domain/situation';

export type TabParamList = {
  Home: undefined;
  AssessmentList: undefined;
  Rights: undefined;
  FindHelp: undefined;
};

/** Navigation state stays in memory, and no deep link maps to it. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AssessmentSetting: undefined;
  Questionnaire: { setting: AssessmentSetting; resumesDraft?: boolean };
  AssessmentResult: { assessment: Assessment };
  SafetyPlan: { assessment: Assessment } | undefined;
  RightsSituation: { situationId: SituationId };
  RightsTopic: { topicId: string };
  Helplines: undefined;
  /** Find Help on the stack, so that Back returns to the result or topic that opened it. */
  FilteredHelp: { link: HelpLink };
  Institution: { institutionId: string };
  InstitutionRoute: { institutionId: string };
  SupportNetwork: undefined;
  ContactForm: { contactId: string } | undefined;
  AlertTemplate: undefined;
  Alert: undefined;
  AlertHistory: undefined;
  Settings: undefined;
  PinSetup: { intent: 'create' | 'change' | 'remove' };
  EmergencyNumber: undefined;
  Language: undefined;
  PrivacyStatement: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
