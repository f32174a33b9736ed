import * as workerTimers from 'worker-timers';
import { getPortsForPage, type EmulatorAddress } from '@dev/emulators/ports';
import { getTeacherAccount, HUB_TEACHER_ID } from '@dev/emulators/teacherAccount';
import { createHubController, type HubController } from '../client/hubController';
import { createTeacherClient, type TeacherClient } from '../client/teacherClient';
import { signInTeacher } from '../client/teacherSession';
import { createSimulation, type Simulation } from '../simulation/simulation';
import { showError } from './errorStore';

export interface ConnectedHub {
  address: EmulatorAddress;
  teacher: TeacherClient;
  controller: HubController;
  simulation: Simulation;
}

// Browsers throttle the timers of a background tab to one a minute, but not those of a Worker.
function startWorkerTimer(callback: () => void, intervalMs: number): () => void {
  const timerId = workerTimers.setInterval(callback, intervalMs);
  return () => workerTimers.clearInterval(timerId);
}

function showSyncError(error: unknown): void {
  showError('無法同步課堂資料，請重新整理頁面。', error);
}

/** Opens the class of the seeded teacher, or of the teacher whose id is in the query parameter `teacher`. */
export async function connectHub(pageUrl: URL): Promise<ConnectedHub> {
  const address = { host: pageUrl.hostname, ports: getPortsForPage(pageUrl.port) };
  const teacherId = pageUrl.searchParams.get('teacher') ?? HUB_TEACHER_ID;
  const session = await signInTeacher(address, getTeacherAccount(teacherId));
  const [teacherClass] = await session.listClasses();
  if (!teacherClass) throw new Error(`teacherId=${teacherId} has no class.`);

  const teacher = createTeacherClient(session, teacherClass.classId, {
    onError: showSyncError,
    startTimer: startWorkerTimer,
  });
  const controller = createHubController(teacher, teacherClass, showSyncError);
  await controller.startHub();
  return { address, teacher, controller, simulation: createSimulation(address, controller) };
}
