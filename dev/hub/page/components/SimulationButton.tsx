import { UserPlusIcon } from '@heroicons/react/24/outline';
import type { ReactElement } from 'react';
import { getSimulatedStudents, STUDENT_PROFILES } from '../../simulation/simulation';
import { useAction, useHub, useHubState } from '../hooks';

export function SimulationButton(): ReactElement {
  const { simulation } = useHub();
  const { roster } = useHubState();
  const [isAdding, runAdd] = useAction('模擬學生沒有全部加入，請再試一次。');
  const label =
    getSimulatedStudents(roster).length > 0 ? '重設模擬學生' : `加入 ${STUDENT_PROFILES.length} 位模擬學生`;

  return (
    <button className="button tinted" disabled={isAdding} onClick={() => runAdd(simulation.addStudents)}>
      <UserPlusIcon />
      {isAdding ? '模擬學生加入中…' : label}
    </button>
  );
}
