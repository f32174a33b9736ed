import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { BottomBar } from '@/components/common/BottomBar';
import { Icon } from '@/components/common/Icon';
import { PageColumn } from '@/components/common/PageColumn';
import { Touchable } from '@/components/common/Touchable';
import { FilesScreen } from '@/screens/FilesScreen';
import { NotesScreen } from '@/screens/NotesScreen';
import { SPACING } from '@/theme';
import type { SchoolbagRoutes } from './routes';

const Tabs = createBottomTabNavigator<SchoolbagRoutes>();

const TABS = [
  { routeName: 'Notes', labelKey: 'notes.tab', icon: 'create' },
  { routeName: 'Files', labelKey: 'files.tab', icon: 'folder-open' },
] as const;

export function SchoolbagTabs(): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Notes" component={NotesScreen} />
      <Tabs.Screen name="Files" component={FilesScreen} />
    </Tabs.Navigator>
  );
}

/** The default tab bar has a fixed height, which clips the labels at large text sizes. */
function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomBar>
      <PageColumn role="tablist" width="reading" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routeNames[state.index] === routeName;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText bold size="caption" color={color}>
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </PageColumn>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, flexDirection: 'column', paddingVertical: SPACING.sm },
});
