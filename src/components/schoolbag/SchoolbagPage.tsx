import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { LoadStatus } from '@/services/models';
import { SPACING } from '@/theme';
import { InlineToasts } from '../classroom/Toasts';
import { Button } from '../common/Button';
import { CardList } from '../common/CardGrid';
import { Notice } from '../common/Notice';
import { PageColumn } from '../common/PageColumn';
import { EDGES_ABOVE_BOTTOM_BAR, ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { SkeletonList } from '../common/SkeletonList';
import { StatusView } from '../common/StatusView';
import { MenuHost } from './MenuHost';
import { SearchField } from './SearchField';

interface SchoolbagPageProps<Item> {
  summary: string;
  searchLabel: string;
  loadStatus: LoadStatus;
  unreadableCount: number;
  notice?: ReactNode;
  emptyView: ReactNode;
  floatingButton?: ReactNode;
  searchItems(query: string): Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  onReload(): void;
}

/** The layout and the states that the Notes and Files tabs share. */
export function SchoolbagPage<Item>(props: SchoolbagPageProps<Item>): ReactNode {
  const { loadStatus, unreadableCount } = props;
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const [query, setQuery] = useState('');
  const searchField = <SearchField label={props.searchLabel} query={query} onChangeQuery={setQuery} />;

  function renderContent(): ReactNode {
    if (loadStatus === 'loading') return <SkeletonList />;
    if (loadStatus === 'failed') {
      return (
        <StatusView
          icon="alert-circle-outline"
          tone="danger"
          title={t('schoolbag.loadFailedTitle')}
          body={t('schoolbag.loadFailedBody')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={props.onReload} />
        </StatusView>
      );
    }
    const items = props.searchItems(query);
    if (items.length > 0) {
      return <CardList items={items} getKey={props.getKey} renderItem={props.renderItem} />;
    }
    if (query.trim() === '') return props.emptyView;
    return (
      <StatusView
        icon="search-outline"
        title={t('schoolbag.noResultsTitle', { query: query.trim() })}
        body={t('schoolbag.noResultsBody')}
      />
    );
  }

  return (
    <ScreenFrame edges={EDGES_ABOVE_BOTTOM_BAR}>
      <ScreenHeader
        title={t('schoolbag.title')}
        subtitle={loadStatus === 'loaded' ? props.summary : undefined}
      >
        {isTablet && <View style={styles.headerSearch}>{searchField}</View>}
      </ScreenHeader>
      <PageColumn style={styles.controls}>
        {!isTablet && searchField}
        {props.notice}
        {unreadableCount > 0 && (
          <Notice
            title={t('schoolbag.unreadable', { total: unreadableCount })}
            body={t('schoolbag.unreadableBody')}
          />
        )}
      </PageColumn>
      <View style={styles.content}>
        <MenuHost>{renderContent()}</MenuHost>
        {props.floatingButton}
      </View>
      <InlineToasts />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  headerSearch: { width: 340 },
  controls: { gap: SPACING.md, paddingBottom: 6 },
  content: { flex: 1 },
});
