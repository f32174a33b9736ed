import { useEffect, useRef, useState, type ReactElement } from 'react';
import { assembleFrame } from '@/services/relay/assembleFrame';
import type { AckStatus } from '@protocol/commands';
import type { RosterEntry } from '../../client/classObserver';
import { showError } from '../errorStore';
import { createFramePainter } from '../framePainter';
import { useHub } from '../hooks';
import { AckPill } from './AckPill';

interface StudentScreenProps {
  student: RosterEntry;
  requestId: string;
  status: AckStatus | undefined;
}

export function StudentScreen({
  student: { studentId, name },
  requestId,
  status,
}: StudentScreenProps): ReactElement {
  const { teacher } = useHub();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [hasFrame, setHasFrame] = useState(false);

  useEffect(() => {
    if (!canvasRef.current) return;
    const submitFrame = createFramePainter(canvasRef.current, (error) =>
      showError(`無法顯示${name}的畫面。`, error),
    );
    return teacher.observeChunks(studentId, (chunks) => {
      const frame = assembleFrame(chunks, requestId);
      setHasFrame(frame !== null);
      if (frame) submitFrame(frame);
    });
  }, [teacher, studentId, name, requestId]);

  return (
    <figure className="student-screen">
      <div className="frame">
        {!hasFrame && <span className="secondary">目前沒有畫面</span>}
        <canvas ref={canvasRef} role="img" aria-label={`${name}的畫面`} hidden={!hasFrame} />
      </div>
      <figcaption className="pill-row">
        <strong>{name}</strong>
        <AckPill status={status} />
      </figcaption>
    </figure>
  );
}
