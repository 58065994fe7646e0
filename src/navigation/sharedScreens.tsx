import { DrillResultScreen } from '@/screens/drill/DrillResultScreen';
import { DrillScreen } from '@/screens/drill/DrillScreen';
import { BcsGuideScreen } from '@/screens/reference/BcsGuideScreen';
import { DrugListScreen } from '@/screens/reference/DrugListScreen';
import { DrugScreen } from '@/screens/reference/DrugScreen';
import { MonographListScreen } from '@/screens/reference/MonographListScreen';
import { MonographScreen } from '@/screens/reference/MonographScreen';
import { ProtocolNotesScreen } from '@/screens/reference/ProtocolNotesScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { BackupScreen } from '@/screens/settings/BackupScreen';
import { ExportScreen } from '@/screens/settings/ExportScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SharedReportsScreen } from '@/screens/signal/SharedReportsScreen';
import { SignalBoardScreen } from '@/screens/signal/SignalBoardScreen';
import { SignalDetailScreen } from '@/screens/signal/SignalDetailScreen';

import { Stack } from './Stack';

/** Registered in every stack: each opens in the stack that the user is in, and Back returns there. */
export const SHARED_SCREENS = (
  <>
    <Stack.Screen name="MonographList" component={MonographListScreen} />
    <Stack.Screen name="Monograph" component={MonographScreen} />
    <Stack.Screen name="DrugList" component={DrugListScreen} />
    <Stack.Screen name="Drug" component={DrugScreen} />
    <Stack.Screen name="BcsGuide" component={BcsGuideScreen} />
    <Stack.Screen name="ProtocolNotes" component={ProtocolNotesScreen} />
    <Stack.Screen name="SignalBoard" component={SignalBoardScreen} />
    <Stack.Screen name="SignalDetail" component={SignalDetailScreen} />
    <Stack.Screen name="SharedReports" component={SharedReportsScreen} />
    <Stack.Screen name="Drill" component={DrillScreen} />
    <Stack.Screen name="DrillResult" component={DrillResultScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
