// The services run in a Worker because browsers throttle the timers of a background tab.
import { expose, type Remote } from 'comlink';
import { noop } from 'es-toolkit';
import type { ScreenCapture } from '@/device/screenCapture';
import { createFirebaseHubClient } from '@/hub/firebaseHubClient';
import { startServices } from '@/services/startServices';
import { createErrorReporter } from '@/utils/errorReporter';
import { createEmulatorClient } from '@dev/emulators/emulatorClient';
import type { EmulatorAddress } from '@dev/emulators/ports';
import { createMemoryDevice } from '@dev/fakes/memoryDevice';
import type { TeacherClass } from '../client/teacherSession';

interface StudentOptions {
  name: string;
  address: EmulatorAddress;
  teacherClass: TeacherClass;
}

/** The canvas encoder needs the DOM, so the page owns the ScreenCapture. */
function adaptRemoteCapture(remoteCapture: Remote<ScreenCapture>): ScreenCapture {
  return {
    captureScope: 'screen',
    startCapture: (labels) => remoteCapture.startCapture(labels),
    captureFrame: (options) => remoteCapture.captureFrame(options),
    stopCapture: () => remoteCapture.stopCapture(),
    addEndListener: () => noop,
  };
}

async function startStudent(
  { name, address, teacherClass }: StudentOptions,
  remoteCapture: Remote<ScreenCapture>,
): Promise<void> {
  const reportError = createErrorReporter((report) => console.warn(name, report));
  const { capture, join, links } = await startServices({
    device: createMemoryDevice(adaptRemoteCapture(remoteCapture)),
    hub: createFirebaseHubClient(createEmulatorClient(address), reportError),
    reportError,
  });
  capture.store.subscribe(({ status }) => {
    if (status === 'requested') void capture.acceptRequest();
  });
  const joinError = await join.joinClass(teacherClass, name);
  if (joinError) throw new Error(`joinClass failed for name=${name}: ${joinError}`);
  // The link listener is the last one to start, so its first snapshot means that the student can receive commands.
  await new Promise((resolve) => links.store.subscribe(resolve));
}

export type StartStudent = (options: StudentOptions, screenCapture: ScreenCapture) => Promise<void>;

expose(startStudent);
