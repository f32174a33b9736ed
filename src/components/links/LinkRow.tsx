import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CloudLink } from '@/services/models';
import type { Tone } from '@/theme';
import { getFirstCharacter } from '@/utils/formatting';
import { getHostname, toHttpsUrl } from '@/utils/urls';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow, RowDetail } from '../common/ListRow';

const TONES: Tone[] = ['info', 'success', 'primary', 'warning'];

export function LinkRow({ link }: { link: CloudLink }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const url = toHttpsUrl(link.url);
  const tone = TONES.at(link.order % TONES.length);
  const initial = (
    <IconBox tone={tone}>
      <AppText bold size="heading" color={tone} allowFontScaling={false}>
        {getFirstCharacter(link.title)}
      </AppText>
    </IconBox>
  );

  return (
    <Card fillsCell>
      <ListRow
        leading={url ? initial : <IconBox icon="lock-open" tone="danger" />}
        title={link.title}
        hasChevron={url !== null}
        disabled={url === null}
        onPress={() => url && navigation.navigate('Browser', { title: link.title, url })}
      >
        <RowDetail truncated>{getHostname(link.url) || link.url}</RowDetail>
        {!url && <RowDetail color="danger">{t('links.insecure')}</RowDetail>}
      </ListRow>
    </Card>
  );
}
