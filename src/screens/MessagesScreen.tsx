import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineToasts } from '@/components/classroom/Toasts';
import { Notice } from '@/components/common/Notice';
import { PageColumn } from '@/components/common/PageColumn';
import { EDGES_ABOVE_BOTTOM_BAR, ScreenFrame } from '@/components/common/ScreenFrame';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StatusView } from '@/components/common/StatusView';
import { Composer } from '@/components/messages/Composer';
import { MessageList } from '@/components/messages/MessageList';
import { QuickMessages } from '@/components/messages/QuickMessages';
import { useServices } from '@/context/appContext';
import { useAutoDismiss } from '@/hooks/useAutoDismiss';
import { useActiveCaptureId } from '@/hooks/useCapture';
import { useConnectionState } from '@/hooks/useClassSession';
import { useThread } from '@/hooks/useThread';
import type { SendError } from '@/services/messages/messageService';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const { sendMessage, retryMessage, markThreadRead } = useServices().messages;
  const { messages, unreadCount } = useThread();
  const connectionState = useConnectionState();
  const isCapturing = useActiveCaptureId() !== null;
  const [sendError, setSendError] = useState<SendError | null>(null);
  const isConnected = connectionState === 'connected';

  useEffect(markThreadRead, [markThreadRead, unreadCount]);
  useAutoDismiss(sendError, () => setSendError(null));

  const handleRetry = useCallback(
    (messageId: string) => setSendError(retryMessage(messageId)),
    [retryMessage],
  );

  function handleSend(text: string): boolean {
    const error = sendMessage(text);
    setSendError(error);
    return error === null;
  }

  return (
    <ScreenFrame edges={EDGES_ABOVE_BOTTOM_BAR}>
      <ScreenHeader width="reading" title={t('messages.title')} subtitle={t('messages.subtitle')} />
      <InlineToasts />
      <PageColumn width="reading">
        {!isConnected && (
          <Notice
            inline
            icon="cloud-offline"
            title={t('classroom.notConnected')}
            body={t(`classroom.connection.${connectionState}`)}
          />
        )}
        {isCapturing && (
          <Notice tone="info" icon="eye-off" title={t('messages.covered')} body={t('messages.coveredBody')} />
        )}
      </PageColumn>
      {messages.length > 0 ? (
        <MessageList messages={messages} onRetry={handleRetry} />
      ) : (
        <StatusView
          icon="chatbubbles-outline"
          tone="success"
          title={t('messages.emptyTitle')}
          body={t('messages.emptyBody')}
        />
      )}
      {isConnected && <QuickMessages onSend={handleSend} />}
      <Composer
        isConnected={isConnected}
        error={sendError}
        onSend={handleSend}
        onEdit={() => setSendError(null)}
      />
    </ScreenFrame>
  );
}
