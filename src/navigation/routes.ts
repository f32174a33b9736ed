import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ClassDetails, ReceivedFile } from '@/services/models';

export type SchoolbagRoutes = {
  Notes: undefined;
  Files: undefined;
};

export type AppRoutes = {
  Join: undefined;
  ManualEntry: undefined;
  Name: ClassDetails;
  Classroom: undefined;
  Messages: undefined;
  CloudLinks: undefined;
  /** `url` is the result of toHttpsUrl(). */
  Browser: { title: string; url: string };
  Schoolbag: NavigatorScreenParams<SchoolbagRoutes> | undefined;
  /** A null `noteId` starts a new note. */
  NoteEditor: { noteId: string | null };
  FileViewer: { file: ReceivedFile; viewerUri: string };
};

export type ScreenProps<RouteName extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, RouteName>;
