import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSessionState } from '@/hooks/useClassSession';

export function ConnectionAnnouncer(): null {
  const { t } = useTranslation();
  const connectionState = useSessionState((state) => state.session && state.connectionState);
  useAnnouncement(connectionState && t(`classroom.connection.${connectionState}`));
  return null;
}
