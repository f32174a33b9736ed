import { orderBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecentClass } from '../models';
import type { ServiceContext } from '../serviceContext';

const MAX_RECENT_CLASS_COUNT = 5;

export interface RecentClasses {
  /** Newest first. */
  store: StoreApi<{ classes: RecentClass[] }>;
  addClass(recentClass: RecentClass): void;
  removeClass(classId: string): void;
}

export async function loadRecentClasses({ database, reportError }: ServiceContext): Promise<RecentClasses> {
  const collection = database.recentClasses;
  const { records } = await collection.readAllRecords().catch((error) => {
    // The list is only a shortcut, so a failed read must not prevent start-up.
    reportError('recentClasses.load', error);
    return { records: [] };
  });
  const store = createStore<{ classes: RecentClass[] }>(() => ({
    classes: orderBy(records, ['joinedAt'], ['desc']),
  }));

  function getOtherClasses(classId: string): RecentClass[] {
    return store.getState().classes.filter((recentClass) => recentClass.classId !== classId);
  }

  function removeClass(classId: string): void {
    store.setState({ classes: getOtherClasses(classId) });
    collection.deleteRecord(classId).catch((error) => reportError('recentClasses.remove', error));
  }

  function addClass(recentClass: RecentClass): void {
    const classes = [recentClass, ...getOtherClasses(recentClass.classId)];
    store.setState({ classes });
    collection
      .writeRecord(recentClass.classId, recentClass)
      .catch((error) => reportError('recentClasses.add', error));
    classes.slice(MAX_RECENT_CLASS_COUNT).forEach(({ classId }) => removeClass(classId));
  }

  return { store, addClass, removeClass };
}
