import { randomUUID } from 'node:crypto';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, TEST_PORTS } from '@dev/emulators/ports';

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.functions}/${EMULATOR_PROJECT_ID}/asia-east1`;

/** The functions treat the address as an opaque key, so a unique one gets wrong-code counters of its own. */
export function createClientAddress() {
  return `client-${randomUUID()}`;
}

/** Uses the callable HTTP protocol, because the client SDK cannot set X-Forwarded-For. */
export async function callFunction(name, data, { forwardedFor = createClientAddress() } = {}) {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(error.message), error);
  return result;
}

/** Resolves to `accepted` or to the refusal reason, and rejects on any other error. */
export async function getOutcome(call) {
  try {
    await call;
    return 'accepted';
  } catch (error) {
    if (error.details?.reason) return error.details.reason;
    throw error;
  }
}
