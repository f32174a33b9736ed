import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useClassSession } from '@/hooks/useClassSession';
import { BrowserScreen } from '@/screens/BrowserScreen';
import { ClassroomScreen } from '@/screens/ClassroomScreen';
import { CloudLinksScreen } from '@/screens/CloudLinksScreen';
import { FileViewerScreen } from '@/screens/FileViewerScreen';
import { JoinScreen } from '@/screens/JoinScreen';
import { ManualEntryScreen } from '@/screens/ManualEntryScreen';
import { MessagesScreen } from '@/screens/MessagesScreen';
import { NameScreen } from '@/screens/NameScreen';
import { NoteEditorScreen } from '@/screens/NoteEditorScreen';
import type { AppRoutes } from './routes';
import { SchoolbagTabs } from './SchoolbagTabs';

const Stack = createNativeStackNavigator<AppRoutes>();

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends AppRoutes {}
  }
}

/** Joining or leaving removes every route, so Back never leads to a previous student's screens. */
export function AppNavigator(): ReactNode {
  const session = useClassSession();
  return (
    // From iOS 26 a drag anywhere goes back by default, which would close a drawing exercise in the browser.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      {session ? (
        <Stack.Group>
          <Stack.Screen name="Classroom" component={ClassroomScreen} />
          <Stack.Screen name="Messages" component={MessagesScreen} />
          <Stack.Screen name="CloudLinks" component={CloudLinksScreen} />
          <Stack.Screen name="Browser" component={BrowserScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
          <Stack.Screen name="Name" component={NameScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={session?.studentId ?? 'signed-out'}>
        <Stack.Screen name="Schoolbag" component={SchoolbagTabs} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="FileViewer" component={FileViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
