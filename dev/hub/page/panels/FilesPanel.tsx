import { ArrowUpTrayIcon, DocumentIcon } from '@heroicons/react/24/outline';
import { useState, type ReactElement } from 'react';
import type { TransferDocument } from '@protocol/documents';
import { MAX_FILE_SIZE_BYTES } from '@protocol/limits';
import { getAckStatus, getActiveStudents } from '../../client/classState';
import { AckPill } from '../components/AckPill';
import { Notice } from '../components/Notice';
import { Panel } from '../components/Panel';
import { useAction, useHub, useHubState } from '../hooks';

function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1024 / 1024).toFixed(1)} MB`;
}

function OfferRow({ commandId, transfer }: { commandId: string; transfer: TransferDocument }): ReactElement {
  const { roster, acks } = useHubState();
  const recipients = getActiveStudents(roster).map(({ studentId, name }) => ({
    studentId,
    name,
    status: getAckStatus(acks, commandId, studentId),
  }));
  const savedCount = recipients.filter(({ status }) => status === 'file_saved').length;

  return (
    <li aria-label={transfer.fileName}>
      <strong>{transfer.fileName}</strong>
      <p className="secondary">{`${formatMegabytes(transfer.sizeBytes)}・${savedCount} / ${recipients.length} 人已儲存`}</p>
      <div className="pill-row">
        {recipients.map(({ studentId, name, status }) => (
          <AckPill key={studentId} studentName={name} status={status} />
        ))}
      </div>
    </li>
  );
}

export function FilesPanel(): ReactElement {
  const { teacher } = useHub();
  const { commands, transfers } = useHubState();
  const [oversizedFileName, setOversizedFileName] = useState<string>();
  const [isUploading, runUpload] = useAction('檔案沒有送出，請再試一次。');
  const offers = commands.flatMap(({ id, type, payload }) => {
    if (type !== 'file_offer') return [];
    const transfer = transfers.find((candidate) => candidate.id === payload.transferId);
    return transfer ? [{ commandId: id, transfer }] : [];
  });

  async function sendFiles(files: File[]): Promise<void> {
    const oversizedFile = files.find(({ size }) => size > MAX_FILE_SIZE_BYTES);
    setOversizedFileName(oversizedFile?.name);
    if (oversizedFile) return;
    for (const file of files) {
      await teacher.sendFile({
        fileName: file.name,
        mimeType: file.type || 'application/octet-stream',
        content: file,
      });
    }
  }

  return (
    <Panel title="檔案">
      {offers.length > 0 ? (
        <ul className="list scrollable" tabIndex={0} aria-label="已傳送的檔案">
          {offers.toReversed().map((offer) => (
            <OfferRow key={offer.commandId} {...offer} />
          ))}
        </ul>
      ) : (
        <Notice icon={DocumentIcon} title="還沒有傳送檔案" description="檔案會存進每位學生的書包。" />
      )}
      {oversizedFileName && (
        <p
          className="field-error"
          role="alert"
        >{`「${oversizedFileName}」超過 ${formatMegabytes(MAX_FILE_SIZE_BYTES)}，請重新選擇檔案。`}</p>
      )}
      <label className="button tinted file-picker">
        <ArrowUpTrayIcon />
        {isUploading ? '上傳中…' : '傳送檔案'}
        <input
          type="file"
          multiple
          disabled={isUploading}
          onChange={({ target }) => {
            const files = Array.from(target.files ?? []);
            // Without a reset, choosing the same file again fires no change event.
            target.value = '';
            runUpload(() => sendFiles(files));
          }}
        />
      </label>
    </Panel>
  );
}
