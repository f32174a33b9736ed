// jest-expo replaces fetch with a stub, and the Firebase SDK needs the real one.
const nodeFetch = require('node:vm').runInThisContext('fetch');

// Babel can block the event loop for longer than a server keeps an idle socket, whose reuse then fails.
globalThis.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...options, headers });
};
