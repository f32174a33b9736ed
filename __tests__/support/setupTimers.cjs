// Firestore's WebChannel starts a 45 s timeout when it closes, which would keep the Jest worker running.
const nodeSetTimeout = setTimeout;

globalThis.setTimeout = (...timerArguments) => nodeSetTimeout(...timerArguments).unref();
