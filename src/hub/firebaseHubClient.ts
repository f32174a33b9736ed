import { callableSchemas, type CallableInput, type CallableName } from '@protocol/callables';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { getDownloadURL, ref } from 'firebase/storage';
import type { ReportError } from '@/utils/errorReporter';
import { createChannelContext } from './channels/channelContext';
import { createCommandChannel } from './channels/commandChannel';
import { createFrameChannel } from './channels/frameChannel';
import { createMaterialChannel } from './channels/materialChannel';
import { createMessageChannel } from './channels/messageChannel';
import { createPresenceChannel } from './channels/presenceChannel';
import type { FirebaseClient } from './firebaseClient';
import type { HubClient } from './hubClient';

export function createFirebaseHubClient(firebase: FirebaseClient, reportError: ReportError): HubClient {
  const { auth, functions, storage } = firebase;

  async function callFunction<Name extends CallableName>(
    name: Name,
    request: CallableInput<Name>,
  ): Promise<unknown> {
    return (await httpsCallable(functions, name)(request)).data;
  }

  return {
    findClass: async (request) =>
      callableSchemas.findClass.response.parse(await callFunction('findClass', request)),
    joinClass: async (request) =>
      callableSchemas.joinClass.response.parse(await callFunction('joinClass', request)),
    async leaveClass(request) {
      await callFunction('leaveClass', request);
    },
    async signIn(token) {
      await signInWithCustomToken(auth, token);
    },
    signOut: () => signOut(auth),
    async getSignedInStudentId() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
    getDownloadUrl: (storagePath) => getDownloadURL(ref(storage, storagePath)),
    openConnection(options) {
      const firestore = firebase.createFirestore();
      const context = createChannelContext(firestore, options, reportError);
      return {
        ...createPresenceChannel(context),
        ...createCommandChannel(context),
        ...createFrameChannel(context),
        ...createMessageChannel(context),
        ...createMaterialChannel(context),
        close: () => void terminate(firestore).catch((error) => reportError('hub.close', error)),
      };
    },
  };
}
