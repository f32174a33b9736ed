import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusView } from '@/components/common/StatusView';
import { FileRow } from '@/components/schoolbag/FileRow';
import { SchoolbagPage } from '@/components/schoolbag/SchoolbagPage';
import { useServices } from '@/context/appContext';
import { useFileList } from '@/hooks/useSchoolbag';
import { searchFiles } from '@/services/transfers/fileLibrary';
import { formatByteCount, joinDetails } from '@/utils/formatting';

export function FilesScreen(): ReactNode {
  const { t } = useTranslation();
  const { loadFiles } = useServices().files;
  const { files, loadStatus, unreadableCount } = useFileList();
  const savedBytes = sumBy(files, ({ status, sizeBytes }) => (status === 'done' ? sizeBytes : 0));
  return (
    <SchoolbagPage
      summary={joinDetails(
        t('files.total', { total: files.length }),
        savedBytes > 0 && t('files.totalSize', { size: formatByteCount(savedBytes) }),
      )}
      searchLabel={t('files.search')}
      loadStatus={loadStatus}
      unreadableCount={unreadableCount}
      emptyView={
        <StatusView icon="folder-open-outline" title={t('files.empty')} body={t('files.emptyBody')} />
      }
      searchItems={(query) => searchFiles(files, query)}
      getKey={({ id }) => id}
      renderItem={(file) => <FileRow file={file} />}
      onReload={loadFiles}
    />
  );
}
