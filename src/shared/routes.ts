import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type CodePurpose = 'register' | 'resetPassword';

export type AuthRoutes = {
  SignIn: undefined;
  RequestCode: { purpose: CodePurpose; email: string };
  VerifyCode: { email: string; resendDelaySeconds: number };
  AccountSetup: undefined;
  AccountStatus: undefined;
  DeleteAccount: undefined;
};

export type TabRoutes = {
  Home: undefined;
  Services: undefined;
  /** The parameters select a chat in the split view. */
  Chats: MainRoutes['Chat'] | undefined;
  Contacts: undefined;
  Profile: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Post: { postId: string };
  Greet: { employeeId: string };
  Greetings: undefined;
  EditorConsole: undefined;
  EditorPost: { postId: string };
  /** `kind` creates a post; `postId` edits one. */
  PostForm: { kind: 'news' | 'event' } | { postId: string };
  PostResponses: { postId: string };

  InsuranceForm: undefined;
  CertificateForm: undefined;
  Request: { requestId: string };
  HrQueue: undefined;
  HrRequest: { requestId: string };
  QuestionForm: undefined;
  MyQuestions: undefined;
  Question: { questionId: string };
  QuestionInbox: undefined;
  AnswerQuestion: { questionId: string };

  /** `peerId` lets a direct chat open before it exists on the server. */
  Chat: { chatId: string; peerId?: string };
  NewChat: undefined;
  NewGroup: { memberIds: string[] };
  GroupInfo: { chatId: string };
  AddMembers: { chatId: string };
  Contact: { employeeId: string };

  Notifications: undefined;
  NotificationSettings: undefined;
  EditPhone: undefined;
  Security: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;

  Administration: undefined;
  PendingAccounts: undefined;
  Employees: undefined;
  Employee: { employeeId: string };
  EditEmployee: { employeeId: string };
  CompanySettings: undefined;
  InsurancePrograms: undefined;
  /** Without `programId`, it creates a program. */
  InsuranceProgramForm: { programId?: string };
  AuditLog: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export type ScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<MainRoutes, Name>;

export type ScreenComponents = { [Name in keyof MainRoutes]: ComponentType<ScreenProps<Name>> };

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<MainRoutes>>();
}
