import { proxy, wrap } from 'comlink';
import { withTimeout } from 'es-toolkit';
import type { ScreenCapture } from '@/device/screenCapture';
import { getProxiedPorts } from '@dev/emulators/firestoreProxyPorts';
import type { EmulatorAddress } from '@dev/emulators/ports';
import { createCanvasScreenCapture } from '@dev/fakes/canvasScreenCapture';
import { getCanvasContext } from '@dev/scenes/canvas';
import { SCENE_FRAME_RATE } from '@dev/scenes/scene';
import { createSceneRenderer, type SceneName } from '@dev/scenes/sceneRenderer';
import type { RosterEntry } from '../client/classObserver';
import { getActiveStudents } from '../client/classState';
import type { HubController } from '../client/hubController';
import type { StartStudent } from './studentWorker';

export interface Simulation {
  /** Replaces any earlier simulated students, whose names stay reserved after a page reload. */
  addStudents(): Promise<void>;
}

interface StudentProfile {
  name: string;
  sceneName: SceneName;
  firstFrameIndex?: number;
}

export const STUDENT_PROFILES: StudentProfile[] = [
  { name: '模擬 怡君', sceneName: 'handwriting' },
  { name: '模擬 家豪', sceneName: 'typing' },
  { name: '模擬 雅婷', sceneName: 'slides' },
  { name: '模擬 冠宇', sceneName: 'scrolling' },
  { name: '模擬 佳穎', sceneName: 'motion' },
  { name: '模擬 承恩', sceneName: 'handwriting', firstFrameIndex: 450 },
];

const SCREEN_SIZE = { width: 1280, height: 800 };
const ADD_STUDENTS_TIMEOUT_MS = 60_000;

export function getSimulatedStudents(roster: RosterEntry[]): RosterEntry[] {
  return getActiveStudents(roster).filter(({ name }) =>
    STUDENT_PROFILES.some((profile) => profile.name === name),
  );
}

function createSceneCapture({ sceneName, firstFrameIndex = 0 }: StudentProfile): ScreenCapture {
  const canvas = Object.assign(document.createElement('canvas'), SCREEN_SIZE);
  const drawFrame = createSceneRenderer(getCanvasContext(canvas), sceneName);
  const startedAt = performance.now();

  return createCanvasScreenCapture(() => {
    const elapsedSeconds = (performance.now() - startedAt) / 1_000;
    drawFrame(firstFrameIndex + Math.floor(elapsedSeconds * SCENE_FRAME_RATE));
    return canvas;
  });
}

export function createSimulation({ host, ports }: EmulatorAddress, controller: HubController): Simulation {
  let worker: Worker | undefined;

  async function replaceStudents(): Promise<void> {
    worker?.terminate();
    for (const { studentId } of getSimulatedStudents(controller.store.getState().roster)) {
      await controller.kickStudent(studentId);
    }

    worker = new Worker('studentWorker.js', { type: 'module' });
    const startStudent = wrap<StartStudent>(worker);
    // In sequence, because the Functions emulator cold-starts one process for each concurrent call.
    for (const [index, profile] of STUDENT_PROFILES.entries()) {
      const { teacherClass } = controller.store.getState();
      const address = { host, ports: getProxiedPorts(ports, index) };
      await startStudent({ name: profile.name, address, teacherClass }, proxy(createSceneCapture(profile)));
    }
  }

  return { addStudents: () => withTimeout(replaceStudents, ADD_STUDENTS_TIMEOUT_MS) };
}
