import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useHomeText } from '../hooks/useHomeText';
import { makeStyles, MAX_CHROME_FONT_SCALE, radii, spacing } from '../theme';
import type { TabParamList } from './routes';
import { TabCallButton } from './TabCallButton';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { idle: IconName; selected: IconName }> = {
  Home: { idle: 'home-outline', selected: 'home' },
  AssessmentList: { idle: 'clipboard-outline', selected: 'clipboard' },
  Rights: { idle: 'book-outline', selected: 'book' },
  FindHelp: { idle: 'location-outline', selected: 'location' },
};

const CALL_BUTTON_OVERHANG = 24;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useHomeText();
  const styles = useStyles();

  function renderTab(name: TabName): ReactNode {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Touchable
        role="tab"
        aria-label={t(`tabs.${name}`)}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']} size={24} color={color} />
        <AppText variant="tab" color={color} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {t(`tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View testID="chrome" style={styles.container}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {renderTab('Home')}
        {renderTab('AssessmentList')}
        <View style={styles.tab} />
        {renderTab('Rights')}
        {renderTab('FindHelp')}
      </View>
      <TabCallButton />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The container includes the raised button, so that all of the button receives touches.
  container: {
    marginTop: -CALL_BUTTON_OVERHANG,
    paddingTop: CALL_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.control,
  },
}));
