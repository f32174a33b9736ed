import { callFunction, getOutcome } from './support/callFunction';

const JOIN_REQUEST = {
  classId: 'class-1',
  joinCode: '418203',
  name: '小明',
  joinSecret: '3f2b8c1e-5a47-4d9b-8e60-7c1d2a9f4b35',
};

it.each([
  ['findClass', 'null', null],
  ['findClass', 'neither classId nor hubHost', { joinCode: '418203' }],
  ['findClass', 'a path as classId', { classId: 'class-1/students/a', joinCode: '418203' }],
  ['findClass', 'a 5-digit joinCode', { classId: 'class-1', joinCode: '41820' }],
  ['joinClass', 'a numeric joinCode', { ...JOIN_REQUEST, joinCode: 418203 }],
  ['joinClass', 'no name', { ...JOIN_REQUEST, name: undefined }],
  ['joinClass', 'a joinSecret that is no UUID', { ...JOIN_REQUEST, joinSecret: '1234' }],
  ['leaveClass', 'no joinSecret', { classId: 'class-1' }],
  ['leaveClass', 'a reserved classId', { ...JOIN_REQUEST, classId: '__id__' }],
])('%s refuses %s with invalid_request', async (functionName, _description, request) => {
  expect(await getOutcome(callFunction(functionName, request))).toBe('invalid_request');
});
