import { addDoc, collection, doc, getDocs, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore';
import { ref, uploadBytes } from 'firebase/storage';
import type { LinkDocument, TransferDocument } from '@protocol/documents';
import { getCollectionPath } from '@protocol/paths';
import type { CommandWriter } from './commandWriter';
import type { TeacherSession } from './teacherSession';

export interface OutgoingFile {
  fileName: string;
  mimeType: string;
  content: Blob | Uint8Array;
}

export type LinkInput = Omit<LinkDocument, 'order'>;

export interface ContentWriter {
  /** Uploads the file, writes its transfer document and sends `file_offer` to the class. */
  sendFile(file: OutgoingFile): Promise<{ transferId: string; commandId: string }>;
  sendReply(studentId: string, text: string): Promise<void>;
  /** Replaces the class's links, in array order. Resolves with the id of the `links_update` command. */
  publishLinks(links: LinkInput[]): Promise<string>;
}

export function createContentWriter(
  { firestore, storage }: TeacherSession,
  classId: string,
  sendCommand: CommandWriter['sendCommand'],
): ContentWriter {
  return {
    async sendFile({ fileName, mimeType, content }) {
      const reference = doc(collection(firestore, getCollectionPath(classId, 'transfers')));
      const { id: transferId, path: storagePath } = reference;
      const { metadata } = await uploadBytes(ref(storage, storagePath), content, { contentType: mimeType });
      const transfer: TransferDocument = { fileName, mimeType, sizeBytes: metadata.size, storagePath };
      await setDoc(reference, transfer);
      const commandId = await sendCommand({ type: 'file_offer', payload: { transferId } });
      return { transferId, commandId };
    },

    async sendReply(studentId, text) {
      await addDoc(collection(firestore, getCollectionPath(classId, 'messages')), {
        studentId,
        sender: 'teacher',
        text,
        sentAt: serverTimestamp(),
      });
    },

    async publishLinks(links) {
      const linksCollection = collection(firestore, getCollectionPath(classId, 'links'));
      const { docs: previousLinks } = await getDocs(linksCollection);
      const batch = writeBatch(firestore);
      for (const previousLink of previousLinks) batch.delete(previousLink.ref);
      links.forEach(({ title, url }, order) => batch.set(doc(linksCollection), { title, url, order }));
      await batch.commit();
      return sendCommand({ type: 'links_update', payload: {} });
    },
  };
}
