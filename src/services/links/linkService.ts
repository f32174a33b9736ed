import type { StoreApi } from 'zustand/vanilla';
import type { LinkList } from '@/database/records';
import { runStoreEffect } from '@/utils/subscriptions';
import type { ServiceContext } from '../serviceContext';
import { selectConnection } from '../session/sessionStore';
import { loadStudentStore } from '../session/studentStore';

export interface LinkService {
  store: StoreApi<LinkList>;
  dispose(): void;
}

export async function startLinkService(context: ServiceContext): Promise<LinkService> {
  const store = await loadStudentStore(context, context.database.links, { links: null });

  return {
    store,
    dispose: runStoreEffect(context.sessionStore, selectConnection, (connection) =>
      connection.listenToLinks((links) => store.setState({ links })),
    ),
  };
}
