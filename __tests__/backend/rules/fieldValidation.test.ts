import { omit } from 'es-toolkit';
import { CLASS_PATH, createDocuments, getDateInHours, writeDocument } from './support/documents';
import { isAllowed, setUpRulesEnvironment } from './support/rulesEnvironment';

const { deleteAsServer, getClient, restoreDocuments } = setUpRulesEnvironment();

const DOCUMENTS = createDocuments();
const WRITERS = {
  student: 'owner',
  hubPresence: 'teacher',
  directCommand: 'teacher',
  ack: 'owner',
  studentMessage: 'owner',
  teacherMessage: 'teacher',
  link: 'teacher',
  transfer: 'teacher',
  frameStatus: 'owner',
  presentingChunk: 'owner',
};
const CREATE_ONLY_DOCUMENTS = ['directCommand', 'studentMessage', 'teacherMessage'];

async function isDataAllowed(documentName, data) {
  const document = DOCUMENTS[documentName];
  if (CREATE_ONLY_DOCUMENTS.includes(documentName)) await deleteAsServer(document.path);
  // Resets the message rate limit.
  if (documentName === 'studentMessage') await restoreDocuments(DOCUMENTS.student.path);
  return isAllowed(writeDocument(getClient(WRITERS[documentName]), { ...document, data }));
}

function isOverrideAllowed(documentName, overrides) {
  return isDataAllowed(documentName, { ...DOCUMENTS[documentName].data, ...overrides });
}

describe.each(Object.keys(WRITERS))('field set of %s', (documentName) => {
  const { data } = DOCUMENTS[documentName];

  it('allows the valid document', async () => {
    expect(await isDataAllowed(documentName, data)).toBe(true);
  });

  it('denies an extra field', async () => {
    expect(await isOverrideAllowed(documentName, { role: 'teacher' })).toBe(false);
  });

  it.each(Object.keys(data))('denies a missing %s', async (fieldName) => {
    expect(await isDataAllowed(documentName, omit(data, [fieldName]))).toBe(false);
  });

  // No field is a list, and a list has size() as a string does.
  it.each(Object.keys(data))('denies a list in %s', async (fieldName) => {
    expect(await isOverrideAllowed(documentName, { [fieldName]: ['text'] })).toBe(false);
  });
});

describe.each([
  ['student', 'lastSeenAt'],
  ['hubPresence', 'lastSeenAt'],
  ['directCommand', 'issuedAt'],
  ['ack', 'updatedAt'],
  ['studentMessage', 'sentAt'],
  ['teacherMessage', 'sentAt'],
  ['frameStatus', 'updatedAt'],
])('%s.%s', (documentName, fieldName) => {
  it.each([-1, 1])('denies a client timestamp %d h from now', async (hourCount) => {
    expect(await isOverrideAllowed(documentName, { [fieldName]: getDateInHours(hourCount) })).toBe(false);
  });
});

describe.each([
  ['directCommand', 36],
  ['ack', 36],
  ['frameStatus', 25],
  ['presentingChunk', 25],
])('%s.expiresAt', (documentName, maxHourCount) => {
  it.each([-48, maxHourCount - 0.1])('allows %d h from now', async (hourCount) => {
    expect(await isOverrideAllowed(documentName, { expiresAt: getDateInHours(hourCount) })).toBe(true);
  });

  it(`denies more than ${maxHourCount} h from now`, async () => {
    expect(await isOverrideAllowed(documentName, { expiresAt: getDateInHours(maxHourCount + 0.1) })).toBe(
      false,
    );
  });
});

describe.each([
  ['capture_start', { requestId: 'request-1', mode: 'demo' }],
  ['capture_stop', { requestId: 'request-1' }],
  ['relay_start', { requestId: 'request-1', presenterId: 'classmate', presenterName: '𠮷'.repeat(20) }],
  ['relay_stop', { requestId: 'request-1' }],
  ['file_offer', { transferId: 'transfer-1' }],
  ['links_update', {}],
  ['kick', {}],
])('payload of %s', (type, payload) => {
  it('allows the valid payload', async () => {
    expect(await isOverrideAllowed('directCommand', { type, payload })).toBe(true);
  });

  it.each([...Object.keys(payload), 'extraField'])('denies a number in %s', async (fieldName) => {
    const overrides = { type, payload: { ...payload, [fieldName]: 1 } };

    expect(await isOverrideAllowed('directCommand', overrides)).toBe(false);
  });
});

describe('field values', () => {
  it.each([
    ['studentMessage', '500 Chinese characters', { text: '明'.repeat(500) }],
    ['studentMessage', '500 emoji', { text: '😀'.repeat(500) }],
    ['studentMessage', 'several lines', { text: '第一題\n\n第二題' }],
    ['link', 'an http URL', { url: 'http://example.test/' }],
    ['transfer', 'a size above 200 MB', { sizeBytes: 3_000_000_000 }],
    ['transfer', 'a size of 0', { sizeBytes: 0 }],
    ['transfer', 'path characters in fileName', { fileName: '第1課:水/空氣?.pdf' }],
    ['presentingChunk', 'a frame of 1280 px', { frameWidth: 1280, frameHeight: 1280 }],
    ['presentingChunk', '200,000 base64 characters', { jpegBase64: 'A'.repeat(200_000) }],
  ])('allows %s with %s', async (documentName, _description, overrides) => {
    expect(await isOverrideAllowed(documentName, overrides)).toBe(true);
  });

  it.each([
    ['student', 'a changed name', { name: '老師' }],
    ['directCommand', 'an unknown type', { type: 'lock_screen' }],
    ['directCommand', 'an incomplete payload', { type: 'capture_start', payload: { mode: 'demo' } }],
    ['directCommand', 'a kick for all', { type: 'kick', recipientId: 'all' }],
    ['directCommand', 'a path in recipientId', { recipientId: 'owner/chunks/0' }],
    ['ack', 'an unknown status', { status: 'done' }],
    ['ack', 'a commandId that differs from the document id', { commandId: 'to-owner' }],
    ['ack', "a classmate's studentId", { studentId: 'classmate' }],
    ['studentMessage', 'the teacher as sender', { sender: 'teacher' }],
    ['studentMessage', "a classmate's studentId", { studentId: 'classmate' }],
    ['studentMessage', 'empty text', { text: '' }],
    ['studentMessage', 'only whitespace', { text: ' \n\u3000' }],
    ['studentMessage', '1,001 UTF-16 units', { text: 'a'.repeat(1_001) }],
    ['teacherMessage', 'the student as sender', { sender: 'student' }],
    ['link', 'an oversized title', { title: 'a'.repeat(401) }],
    ['link', 'an oversized url', { url: 'a'.repeat(4_097) }],
    ['link', 'a fractional order', { order: 0.5 }],
    ['transfer', 'an oversized fileName', { fileName: 'a'.repeat(511) }],
    ['transfer', 'an oversized mimeType', { mimeType: 'a'.repeat(511) }],
    ['transfer', 'a negative size', { sizeBytes: -1 }],
    ['transfer', "another class's storagePath", { storagePath: 'classes/class-2/transfers/transfer-1' }],
    ['transfer', "another transfer's storagePath", { storagePath: `${CLASS_PATH}/transfers/transfer-2` }],
    ['frameStatus', 'an unknown mode', { mode: 'idle' }],
    ['frameStatus', 'an oversized requestId', { requestId: 'a'.repeat(129) }],
    ['presentingChunk', 'an unknown mode', { mode: 'idle' }],
    ['presentingChunk', 'a negative sequenceNumber', { sequenceNumber: -1 }],
    ['presentingChunk', 'a frame wider than 1280 px', { frameWidth: 1281 }],
    ['presentingChunk', 'a frame taller than 1280 px', { frameHeight: 1281 }],
    ['presentingChunk', 'a demo frame wider than 640 px', { mode: 'demo', frameWidth: 641 }],
    ['presentingChunk', 'a rectangle outside the frame', { x: 321 }],
    ['presentingChunk', 'a negative offset', { y: -1 }],
    ['presentingChunk', 'a fractional offset', { x: 0.5 }],
    ['presentingChunk', 'an empty rectangle', { width: 0 }],
    ['presentingChunk', '200,001 base64 characters', { jpegBase64: 'A'.repeat(200_001) }],
  ])('denies %s with %s', async (documentName, _description, overrides) => {
    expect(await isOverrideAllowed(documentName, overrides)).toBe(false);
  });
});

describe('document ids', () => {
  it.each(['20', '-1', '01', '100', 'a'])('denies the chunk index %s', async (chunkIndex) => {
    const chunk = { ...DOCUMENTS.presentingChunk, path: `${CLASS_PATH}/frames/owner/chunks/${chunkIndex}` };

    expect(await isAllowed(writeDocument(getClient('owner'), chunk))).toBe(false);
  });

  it("denies an own ack under a classmate's ack id", async () => {
    const ack = { ...DOCUMENTS.ack, path: `${CLASS_PATH}/acks/to-all_classmate` };

    expect(await isAllowed(writeDocument(getClient('owner'), ack))).toBe(false);
  });
});
