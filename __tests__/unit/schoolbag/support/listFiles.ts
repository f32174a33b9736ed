/** Returns the received files, oldest first. */
export function listFiles({ files }) {
  return [...files.store.getState().files].reverse();
}
