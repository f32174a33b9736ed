import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RosterEntry } from './classObserver';
import { getActiveStudents, getOpenRequests, hasPresenterEnded, type ClassState } from './classState';
import type { CaptureRequest } from './commandWriter';
import type { TeacherClient } from './teacherClient';
import type { TeacherClass } from './teacherSession';

export interface HubState extends ClassState {
  teacherClass: TeacherClass;
  isRunning: boolean;
}

/** The hub's behavior on top of TeacherClient. It keeps at most one presentation or demo open. */
export interface HubController {
  store: StoreApi<HubState>;
  /** Stops every open request, then starts the presence heartbeat. */
  startHub(): Promise<void>;
  /** Sends no command, as when the teacher's app quits. */
  stopHub(): void;
  startPresenter(student: Pick<RosterEntry, 'studentId' | 'name'>): Promise<void>;
  /** Requests the screen of every active student. */
  startDemo(): Promise<void>;
  stopOpenRequests(): Promise<void>;
  /** Resolves when the server has ended the membership. */
  kickStudent(studentId: string): Promise<void>;
  rotateJoinCode(): Promise<void>;
}

/** Its listeners last until the teacher's session is disposed. */
export function createHubController(
  teacher: TeacherClient,
  teacherClass: TeacherClass,
  onError: (error: unknown) => void,
): HubController {
  const store = createStore<HubState>(() => ({
    teacherClass,
    isRunning: false,
    hubTime: 0,
    roster: [],
    commands: [],
    acks: [],
    messages: [],
    links: [],
    transfers: [],
  }));
  // A stop command reaches the store asynchronously, so another update could otherwise send it twice.
  const stoppingRequestIds = new Set<string>();

  teacher.observeHubTime((hubTime) => store.setState({ hubTime }));
  teacher.observeRoster((roster) => store.setState({ roster }));
  teacher.observeAcks((acks) => store.setState({ acks }));
  teacher.observeMessages((messages) => store.setState({ messages }));
  teacher.observeLinks((links) => store.setState({ links }));
  teacher.observeTransfers((transfers) => store.setState({ transfers }));
  const commandsLoaded = new Promise<void>((resolve) => {
    teacher.observeCommands((commands) => {
      store.setState({ commands });
      resolve();
    });
  });

  async function stopRequest(request: CaptureRequest): Promise<void> {
    if (stoppingRequestIds.has(request.requestId)) return;
    stoppingRequestIds.add(request.requestId);
    await teacher.stopRequest(request);
  }

  async function stopOpenRequests(): Promise<void> {
    await commandsLoaded;
    await Promise.all(getOpenRequests(store.getState().commands).map(stopRequest));
  }

  store.subscribe((state) => {
    if (!state.isRunning) return;
    for (const request of getOpenRequests(state.commands)) {
      if (hasPresenterEnded(state, request)) stopRequest(request).catch(onError);
    }
  });

  return {
    store,
    stopOpenRequests,
    async startHub() {
      store.setState({ isRunning: true });
      await stopOpenRequests();
      if (store.getState().isRunning) await teacher.startPresence();
    },
    stopHub() {
      teacher.stopPresence();
      store.setState({ isRunning: false });
    },
    async startPresenter(student) {
      await stopOpenRequests();
      await teacher.startPresenter(student);
    },
    async startDemo() {
      await stopOpenRequests();
      await teacher.startDemo(getActiveStudents(store.getState().roster).map(({ studentId }) => studentId));
    },
    async kickStudent(studentId) {
      await teacher.kickStudent(studentId);
      await teacher.waitForMembershipEnd(studentId);
    },
    async rotateJoinCode() {
      store.setState({ teacherClass: { ...teacherClass, joinCode: await teacher.rotateJoinCode() } });
    },
  };
}
