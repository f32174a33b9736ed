import {
  ArrowPathIcon,
  ArrowTopRightOnSquareIcon,
  CheckIcon,
  ClipboardIcon,
} from '@heroicons/react/24/outline';
import { QRCodeSVG } from 'qrcode.react';
import { useState, type ReactElement } from 'react';
import { formatClassCode } from '@protocol/classCode';
import { Panel } from '../components/Panel';
import { useAction, useHub, useHubState } from '../hooks';

export function JoinPanel(): ReactElement {
  const { address, controller } = useHub();
  const { teacherClass } = useHubState();
  const [copiedText, setCopiedText] = useState('');
  const [isRotating, runRotate] = useAction('無法更換加入代碼，請再試一次。');
  const [, runCopy] = useAction('瀏覽器不允許複製，請手動選取 QR Code 文字。');
  const qrText = formatClassCode(teacherClass);

  async function copyQrText(): Promise<void> {
    await navigator.clipboard.writeText(qrText);
    setCopiedText(qrText);
  }

  return (
    <Panel
      title="加入課堂"
      isAlwaysEnabled
      action={
        <button
          className="button plain"
          disabled={isRotating}
          onClick={() => runRotate(controller.rotateJoinCode)}
        >
          <ArrowPathIcon />
          更換加入代碼
        </button>
      }
    >
      <div className="join-details">
        <QRCodeSVG className="qr-code" value={qrText} size={184} marginSize={3} title="課堂 QR Code" />
        <dl>
          <dt className="secondary">加入代碼</dt>
          <dd className="join-code" aria-live="polite">
            {teacherClass.joinCode}
          </dd>
          <dt className="secondary">老師電腦的位址</dt>
          <dd>{teacherClass.hubHost}</dd>
        </dl>
      </div>
      <input
        className="field qr-text"
        aria-label="QR Code 文字"
        value={qrText}
        readOnly
        onFocus={(event) => event.target.select()}
      />
      <div className="button-row">
        <button className="button" onClick={() => runCopy(copyQrText)} onBlur={() => setCopiedText('')}>
          {copiedText === qrText ? <CheckIcon /> : <ClipboardIcon />}
          {copiedText === qrText ? '已複製' : '複製 QR Code 文字'}
        </button>
        {/* noopener gives the tab its own sessionStorage, which makes it a new student. */}
        <a
          className="button primary"
          href={`http://${address.host}:${address.ports.preview}`}
          target="_blank"
          rel="noopener"
        >
          <ArrowTopRightOnSquareIcon />
          開啟學生預覽
        </a>
      </div>
    </Panel>
  );
}
