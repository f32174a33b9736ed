import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { collection, getDocsFromServer, getDoc, doc, query, where, type Firestore } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseStorage } from 'firebase/storage';
import { createEmulatorClient } from '@dev/emulators/emulatorClient';
import type { EmulatorAddress } from '@dev/emulators/ports';
import type { TeacherAccount } from '@dev/emulators/teacherAccount';
import type { CallableInput, CallableName, CallableOutput } from '@protocol/callables';
import type { ClassCode } from '@protocol/classCode';
import { classSchema, joinCodeDocumentSchema } from '@protocol/documents';
import { getClassPath, JOIN_CODES_PATH } from '@protocol/paths';

export interface TeacherClass extends ClassCode {
  className: string;
}

/** A signed-in teacher. Every request is subject to the security rules. */
export interface TeacherSession {
  firestore: Firestore;
  storage: FirebaseStorage;
  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;
  createClass(input: CallableInput<'createClass'>): Promise<TeacherClass>;
  listClasses(): Promise<TeacherClass[]>;
  dispose(): Promise<void>;
}

export async function signInTeacher(
  address: EmulatorAddress,
  account: TeacherAccount,
): Promise<TeacherSession> {
  const client = createEmulatorClient(address);
  await signInWithEmailAndPassword(client.auth, account.email, account.password);
  const firestore = client.createFirestore();

  async function callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    const { data } = await httpsCallable<CallableInput<Name>, CallableOutput<Name>>(
      client.functions,
      name,
    )(input);
    return data;
  }

  async function readClass(classId: string, joinCode: string): Promise<TeacherClass> {
    const snapshot = await getDoc(doc(firestore, getClassPath(classId)));
    const { name, hubHost, hubPort } = classSchema.parse(snapshot.data());
    return { classId, joinCode, className: name, hubHost, hubPort };
  }

  return {
    firestore,
    storage: client.storage,
    callFunction,
    async createClass(input) {
      const { classId, joinCode } = await callFunction('createClass', input);
      return readClass(classId, joinCode);
    },
    async listClasses() {
      const { docs } = await getDocsFromServer(
        query(collection(firestore, JOIN_CODES_PATH), where('teacherId', '==', account.teacherId)),
      );
      return Promise.all(
        docs.map((snapshot) => readClass(joinCodeDocumentSchema.parse(snapshot.data()).classId, snapshot.id)),
      );
    },
    dispose: () => deleteApp(client.app),
  };
}
