// jest-expo replaces fetch with a stub, and the Firebase SDK needs the real one.
const nodeFetch = require('node:vm').runInThisContext('fetch');

// A reused socket can stall a Firestore long poll, or be closed by its server while Babel blocks the event loop.
globalThis.fetch = (input, options) => {
  const request = new Request(input, options);
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
};
