import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StatusView } from '@/components/common/StatusView';
import { useAppContext } from '@/context/appContext';
import { useFileActions } from '@/hooks/useFileActions';
import type { ScreenProps } from '@/navigation/routes';
import { formatByteCount, joinDetails } from '@/utils/formatting';

// WebKit converts Office documents to pages under its own x-apple-ql-id scheme.
const LOCAL_URL_PATTERN = /^(file|about|x-apple-ql-id\d*):/;
/** WebKit reports this error when its media player handles the file, so it is not a failure. */
const MEDIA_PLAYER_ERROR_CODE = 204;

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>): ReactNode {
  const { file, viewerUri } = route.params;
  const { t } = useTranslation();
  const { WebView } = useAppContext().views;
  const { shareFile } = useFileActions(file);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <ScreenFrame>
      <ScreenHeader
        title={file.fileName}
        subtitle={joinDetails(formatByteCount(file.sizeBytes), file.className)}
      >
        <IconButton icon="share-outline" label={t('files.share')} onPress={shareFile} />
      </ScreenHeader>
      {hasFailed ? (
        <StatusView
          icon="document-outline"
          tone="warning"
          title={t('schoolbag.failures.open.title')}
          body={t('files.viewerFailedBody')}
        >
          <Button icon="share-outline" label={t('files.openElsewhere')} onPress={shareFile} />
        </StatusView>
      ) : (
        <WebView
          source={{ uri: viewerUri }}
          allowingReadAccessToURL={viewerUri}
          javaScriptEnabled={false}
          allowsInlineMediaPlayback
          allowsLinkPreview={false}
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={({ url }) => LOCAL_URL_PATTERN.test(url)}
          onError={({ nativeEvent }) => setHasFailed(nativeEvent.code !== MEDIA_PLAYER_ERROR_CODE)}
          renderError={() => <></>}
          onContentProcessDidTerminate={() => setHasFailed(true)}
        />
      )}
    </ScreenFrame>
  );
}
