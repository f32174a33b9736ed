import { getProxiedPorts, listProxyPorts } from '@dev/emulators/firestoreProxyPorts';
import { DEV_PORTS, getPortsForPage, TEST_PORTS } from '@dev/emulators/ports';

describe('getPortsForPage', () => {
  it.each(['8765', '8082'])('selects the development emulators for port "%s"', (pagePort) => {
    expect(getPortsForPage(pagePort)).toBe(DEV_PORTS);
  });

  it.each(['18765', '18082', '3000', ''])('selects the test emulators for port "%s"', (pagePort) => {
    expect(getPortsForPage(pagePort)).toBe(TEST_PORTS);
  });
});

describe('getProxiedPorts', () => {
  it('replaces only the Firestore port', () => {
    expect(getProxiedPorts(DEV_PORTS, 2)).toEqual({ ...DEV_PORTS, firestore: 8182 });
  });

  it('gives a tab a proxy port that no simulated student uses', () => {
    expect(listProxyPorts(8080).slice(6)).toContain(getProxiedPorts(DEV_PORTS).firestore);
  });
});
