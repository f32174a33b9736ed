import { attempt } from 'es-toolkit';
import { createErrorReporter } from '@/utils/errorReporter';

function createReport(error) {
  const writeReport = jest.fn();
  createErrorReporter(writeReport)('notes.save', error);
  return writeReport.mock.calls[0][0];
}

it('reports the operation, error name and error code', () => {
  const report = createReport(Object.assign(new RangeError('Too large'), { code: 'storage/quota' }));

  expect(report).toMatchObject({
    operation: 'notes.save',
    errorName: 'RangeError',
    errorCode: 'storage/quota',
  });
});

it('reports the stack frames', () => {
  const report = createReport(new RangeError('Too large'));

  expect(report.stackFrames[0]).toContain('errorReporter.test.ts');
});

it.each([
  { description: 'note text in the message', error: new Error('Cannot save <div>SECRET</div>') },
  {
    description: 'message text that resembles a stack frame',
    error: new Error('Invalid text\n    at SECRET (home:1:1)'),
  },
  { description: 'file content in a parse error', error: attempt(() => JSON.parse('SECRET'))[0] },
  {
    description: 'a download URL in the cause',
    error: new Error('Failed', { cause: new Error('https://site.invalid/?token=SECRET') }),
  },
  {
    description: 'text in other properties',
    error: Object.assign(new Error(), { text: 'SECRET', code: 'the SECRET' }),
  },
  { description: 'a thrown string', error: 'SECRET' },
])('excludes $description', ({ error }) => {
  expect(JSON.stringify(createReport(error))).not.toContain('SECRET');
});
