import { advanceTime, startJoinedServices } from '@tests/support/testServices';
import { listFiles } from './support/listFiles';

jest.useFakeTimers();

it.each([
  { typedName: '第一課', expected: '第一課.pdf' },
  { typedName: ' 第一課.PDF ', expected: '第一課.PDF' },
  { typedName: '習題', expected: '習題 (2).pdf' },
  { typedName: '講義', expected: '講義.pdf' },
])('renames 講義.pdf to $expected when "$typedName" is typed', async ({ typedName, expected }) => {
  const services = await startJoinedServices();
  services.hub.offerFile('講義.pdf');
  services.hub.offerFile('習題.pdf');
  await advanceTime();

  await services.files.renameFile(listFiles(services)[0], typedName);

  expect(listFiles(services)[0].fileName).toBe(expected);
});
