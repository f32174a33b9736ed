// A browser opens at most six HTTP/1.1 connections to one host and port, across all of its tabs, and a Firestore
// client holds two of them open. A third client on the emulator's port would stall all three, so each student in a
// browser connects through one of these proxy ports. Production Firestore uses HTTP/2 and has no such limit.
import { randomInt, range } from 'es-toolkit';
import type { Ports } from './ports';

const PROXY_PORT_OFFSET = 100;
const PROXY_COUNT = 32;
/** The lower indexes belong to the hub's simulated students. */
const FIRST_TAB_PROXY_INDEX = 6;

function getProxyPort(firestorePort: number, proxyIndex: number): number {
  return firestorePort + PROXY_PORT_OFFSET + proxyIndex;
}

/** Replaces the Firestore port with a proxy port. A preview tab omits `proxyIndex` and gets a random one. */
export function getProxiedPorts(
  ports: Ports,
  proxyIndex = randomInt(FIRST_TAB_PROXY_INDEX, PROXY_COUNT),
): Ports {
  return { ...ports, firestore: getProxyPort(ports.firestore, proxyIndex) };
}

export function listProxyPorts(firestorePort: number): number[] {
  return range(PROXY_COUNT).map((proxyIndex) => getProxyPort(firestorePort, proxyIndex));
}
