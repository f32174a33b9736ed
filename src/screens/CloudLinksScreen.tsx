import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/common/CardGrid';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SkeletonList } from '@/components/common/SkeletonList';
import { StatusView } from '@/components/common/StatusView';
import { LinkRow } from '@/components/links/LinkRow';
import { useClassSession, useConnectionState } from '@/hooks/useClassSession';
import { useCloudLinks } from '@/hooks/useCloudLinks';

export function CloudLinksScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useClassSession();
  const connectionState = useConnectionState();
  const links = useCloudLinks();

  function renderContent(): ReactNode {
    if (links?.length) {
      return (
        <CardList items={links} getKey={({ id }) => id} renderItem={(link) => <LinkRow link={link} />} />
      );
    }
    if (links) {
      return (
        <StatusView icon="cloud-outline" tone="info" title={t('links.empty')} body={t('links.emptyBody')} />
      );
    }
    if (connectionState === 'connecting' || connectionState === 'connected') return <SkeletonList />;
    return (
      <StatusView
        icon="cloud-offline-outline"
        tone="warning"
        title={t('classroom.notConnected')}
        body={t('links.notLoadedBody')}
      />
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={t('links.title')} subtitle={session?.className} />
      {renderContent()}
    </ScreenFrame>
  );
}
