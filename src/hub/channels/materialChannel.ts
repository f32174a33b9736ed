import { linkSchema, transferSchema } from '@protocol/documents';
import { getCollectionPath, getDocumentPath } from '@protocol/paths';
import { collection, doc, getDocFromServer, orderBy, query } from 'firebase/firestore';
import type { MaterialChannel } from '../hubClient';
import type { ChannelContext } from './channelContext';

export function createMaterialChannel({
  firestore,
  classId,
  listenToQuery,
}: ChannelContext): MaterialChannel {
  const linksQuery = query(collection(firestore, getCollectionPath(classId, 'links')), orderBy('order'));

  return {
    listenToLinks: (onLinks) => listenToQuery(linksQuery, linkSchema, onLinks),
    async fetchTransfer(transferId) {
      const transferReference = doc(firestore, getDocumentPath(classId, 'transfers', transferId));
      return transferSchema.parse((await getDocFromServer(transferReference)).data());
    },
  };
}
