import type { BodySystem } from '@penside/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AnimalFormValues } from '@/domain/forms/animalForm';

export type TabParamList = {
  Today: undefined;
  Herd: { focusesSearch?: boolean } | undefined;
  Tasks: undefined;
  Reference: undefined;
  More: undefined;
};

export type TodayListName = 'rechecks' | 'doses' | 'clearings' | 'quarantine';

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  TodayList: { listName: TodayListName };
  DoNotShip: undefined;
  ImportHerd: undefined;
  AnimalDetail: { animalId: string };
  AnimalForm: { animalId?: string; initialValues?: Partial<AnimalFormValues> };
  CaseForm: { animalId: string; caseId?: string };
  CaseDetail: { caseId: string };
  CloseCase: { caseId: string };
  ExaminationForm: { caseId: string; examinationId?: string };
  TreatmentForm: {
    animalIds: string[];
    /** Defaults to the animal's newest open case. */
    caseId?: string;
    editedTreatmentId?: string;
    repeatedTreatmentId?: string;
  };
  Calculator: { drugId?: string };
  TaskForm: { taskId?: string };
  CompletedTasks: undefined;
  DrillPlay: { attemptId: string };
  PrintDoNotShip: undefined;
  PrintTreatmentRecord: undefined;

  ReferenceHome: undefined;
  MonographList: { bodySystem: BodySystem };
  Monograph: { monographId: string };
  DrugList: undefined;
  Drug: { drugId: string };
  BcsGuide: undefined;
  ProtocolNotes: undefined;

  MoreHome: undefined;
  SignalBoard: undefined;
  /** A null district is the view of all districts. */
  SignalDetail: { diagnosis: string; district: string | null };
  SharedReports: undefined;
  Drill: undefined;
  DrillResult: { attemptId: string };
  Settings: undefined;
  Export: undefined;
  Backup: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

/** The type argument of useNavigation in a component below a screen. */
export type Navigation = NativeStackScreenProps<StackParamList>['navigation'];
