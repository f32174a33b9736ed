import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toStoredCodeError, useClassLookup } from '@/hooks/useClassLookup';
import { useRecentClasses } from '@/hooks/useClassSession';
import type { RecentClass } from '@/services/models';
import type { JoinError } from '@/services/session/joinService';
import { formatTimestamp } from '@/utils/formatting';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { IconBox } from '../common/IconBox';
import { ListRow, RowDetail } from '../common/ListRow';
import { SectionHeader, SectionPlaceholder } from '../common/Section';
import { Spinner } from '../common/Spinner';

export function RecentClassList(): ReactNode {
  const { t } = useTranslation();
  const recentClasses = useRecentClasses();
  return (
    <>
      <SectionHeader title={t('join.recentClasses')} />
      {recentClasses.length === 0 && <SectionPlaceholder text={t('join.noRecentClasses')} />}
      {recentClasses.map((recentClass) => (
        <RecentClassRow key={recentClass.classId} {...recentClass} />
      ))}
    </>
  );
}

function RecentClassRow({ classId, joinCode, className, joinedAt }: RecentClass): ReactNode {
  const { t } = useTranslation();
  const { isLookingUp, lookUpClass } = useClassLookup();
  const [error, setError] = useState<JoinError | null>(null);

  function handlePress(): void {
    setError(null);
    lookUpClass({ classId, joinCode }, setError);
  }

  return (
    <Card>
      <ListRow
        leading={<IconBox icon="school" />}
        title={className}
        badge={isLookingUp && <Spinner color="primary" />}
        hasChevron={!isLookingUp}
        onPress={handlePress}
      >
        {error ? (
          <FieldError message={t(`join.errors.${toStoredCodeError(error)}`)} />
        ) : (
          <RowDetail>{isLookingUp ? t('join.lookingUp') : formatTimestamp(joinedAt)}</RowDetail>
        )}
      </ListRow>
    </Card>
  );
}
