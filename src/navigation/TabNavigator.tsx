import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { AssessmentListScreen } from '../screens/AssessmentListScreen';
import { FindHelpScreen } from '../screens/FindHelpScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { RightsScreen } from '../screens/RightsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="AssessmentList" component={AssessmentListScreen} />
      <Tab.Screen name="Rights" component={RightsScreen} />
      <Tab.Screen name="FindHelp" component={FindHelpScreen} />
    </Tab.Navigator>
  );
}
