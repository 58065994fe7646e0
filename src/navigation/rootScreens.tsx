import { AnimalDetailScreen } from '@/screens/animal/AnimalDetailScreen';
import { AnimalFormScreen } from '@/screens/animal/AnimalFormScreen';
import { CaseDetailScreen } from '@/screens/case/CaseDetailScreen';
import { CaseFormScreen } from '@/screens/case/CaseFormScreen';
import { CloseCaseScreen } from '@/screens/case/CloseCaseScreen';
import { ExaminationFormScreen } from '@/screens/case/ExaminationFormScreen';
import { DrillPlayScreen } from '@/screens/drill/DrillPlayScreen';
import { ImportHerdScreen } from '@/screens/herd/ImportHerdScreen';
import { PrintDoNotShipScreen } from '@/screens/settings/PrintDoNotShipScreen';
import { PrintTreatmentRecordScreen } from '@/screens/settings/PrintTreatmentRecordScreen';
import { CompletedTasksScreen } from '@/screens/tasks/CompletedTasksScreen';
import { TaskFormScreen } from '@/screens/tasks/TaskFormScreen';
import { DoNotShipScreen } from '@/screens/today/DoNotShipScreen';
import { TodayListScreen } from '@/screens/today/TodayListScreen';
import { CalculatorScreen } from '@/screens/treatment/CalculatorScreen';
import { TreatmentFormScreen } from '@/screens/treatment/TreatmentFormScreen';

import { Stack } from './Stack';

/** The screens that cover the tab bar. */
export const ROOT_SCREENS = (
  <>
    <Stack.Screen name="TodayList" component={TodayListScreen} />
    <Stack.Screen name="DoNotShip" component={DoNotShipScreen} />
    <Stack.Screen name="ImportHerd" component={ImportHerdScreen} />
    <Stack.Screen name="AnimalDetail" component={AnimalDetailScreen} />
    <Stack.Screen name="AnimalForm" component={AnimalFormScreen} />
    <Stack.Screen name="CaseForm" component={CaseFormScreen} />
    <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
    <Stack.Screen name="CloseCase" component={CloseCaseScreen} />
    <Stack.Screen name="ExaminationForm" component={ExaminationFormScreen} />
    <Stack.Screen name="TreatmentForm" component={TreatmentFormScreen} />
    <Stack.Screen name="Calculator" component={CalculatorScreen} />
    <Stack.Screen name="TaskForm" component={TaskFormScreen} />
    <Stack.Screen name="CompletedTasks" component={CompletedTasksScreen} />
    <Stack.Screen name="DrillPlay" component={DrillPlayScreen} />
    <Stack.Screen name="PrintDoNotShip" component={PrintDoNotShipScreen} />
    <Stack.Screen name="PrintTreatmentRecord" component={PrintTreatmentRecordScreen} />
  </>
);
