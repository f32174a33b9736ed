import { ChatBubbleLeftRightIcon, PaperAirplaneIcon } from '@heroicons/react/24/outline';
import { useState, type ReactElement } from 'react';
import { formatTimeOfDay } from '@/utils/formatting';
import { MAX_MESSAGE_LENGTH } from '@protocol/limits';
import { hasVisibleCharacter } from '@protocol/text';
import { getActiveStudents } from '../../client/classState';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { Panel } from '../components/Panel';
import { useAction, useHub, useHubState } from '../hooks';

function MessageLog(): ReactElement {
  const { messages, roster } = useHubState();
  const nameById = new Map(roster.map(({ studentId, name }) => [studentId, name]));

  return (
    <div className="message-log" role="log" aria-label="訊息紀錄" tabIndex={0}>
      <ol>
        {messages.map(({ id, studentId, sender, text, sentAt }) => (
          <li key={id} className={`message ${sender}`}>
            <span className="secondary">
              {sender === 'teacher' && '回覆 '}
              {nameById.get(studentId)}・{formatTimeOfDay(new Date(sentAt).toISOString())}
            </span>
            <p>{text}</p>
          </li>
        ))}
      </ol>
    </div>
  );
}

function ReplyForm(): ReactElement | null {
  const { teacher } = useHub();
  const { messages, roster } = useHubState();
  const [selectedId, setSelectedId] = useState<string>();
  const [text, setText] = useState('');
  const [isSending, runSend] = useAction('回覆沒有送出，請再試一次。');
  const students = getActiveStudents(roster);
  if (students.length === 0) return null;

  const lastSenderId = messages.findLast(({ sender }) => sender === 'student')?.studentId;
  const recipientId = students.find(({ studentId }) => studentId === (selectedId ?? lastSenderId))?.studentId;

  async function sendReply(studentId: string): Promise<void> {
    await teacher.sendReply(studentId, text.trim());
    setText('');
    setSelectedId(undefined);
  }

  return (
    <form
      className="row"
      onSubmit={(event) => {
        event.preventDefault();
        if (recipientId) runSend(() => sendReply(recipientId));
      }}
    >
      <select
        className="field recipient"
        aria-label="回覆對象"
        required
        value={recipientId ?? ''}
        onChange={(event) => setSelectedId(event.target.value)}
      >
        <option value="" disabled>
          對象
        </option>
        {students.map(({ studentId, name }) => (
          <option key={studentId} value={studentId}>
            {name}
          </option>
        ))}
      </select>
      <input
        className="field grow"
        aria-label="回覆內容"
        placeholder="輸入回覆"
        maxLength={MAX_MESSAGE_LENGTH}
        value={text}
        onChange={(event) => {
          setText(event.target.value);
          // Stores recipientId, so that another student's message does not redirect the draft.
          setSelectedId(recipientId);
        }}
      />
      <IconButton
        type="submit"
        icon={PaperAirplaneIcon}
        label="傳送回覆"
        disabled={isSending || !hasVisibleCharacter(text)}
      />
    </form>
  );
}

export function InboxPanel(): ReactElement {
  const { messages } = useHubState();

  return (
    <Panel title="訊息">
      {messages.length > 0 ? (
        <MessageLog />
      ) : (
        <Notice
          icon={ChatBubbleLeftRightIcon}
          title="還沒有訊息"
          description="學生傳來的訊息會出現在這裡。"
        />
      )}
      <ReplyForm />
    </Panel>
  );
}
