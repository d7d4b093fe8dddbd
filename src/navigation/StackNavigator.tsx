import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ModalHost } from '../components/overlay/ModalHost';
import { AboutScreen } from '../screens/AboutScreen';
import { AlertHistoryScreen } from '../screens/AlertHistoryScreen';
import { AlertScreen } from '../screens/AlertScreen';
import { AlertTemplateScreen } from '../screens/AlertTemplateScreen';
import { AssessmentResultScreen } from '../screens/AssessmentResultScreen';
import { AssessmentSettingScreen } from '../screens/AssessmentSettingScreen';
import { ContactFormScreen } from '../screens/ContactFormScreen';
import { EmergencyNumberScreen } from '../screens/EmergencyNumberScreen';
import { FilteredHelpScreen } from '../screens/FilteredHelpScreen';
import { HelplinesScreen } from '../screens/HelplinesScreen';
import { InstitutionRouteScreen } from '../screens/InstitutionRouteScreen';
import { InstitutionScreen } from '../screens/InstitutionScreen';
import { LanguageScreen } from '../screens/LanguageScreen';
import { PinSetupScreen } from '../screens/PinSetupScreen';
import { PrivacyStatementScreen } from '../screens/PrivacyStatementScreen';
import { QuestionnaireScreen } from '../screens/QuestionnaireScreen';
import { RightsSituationScreen } from '../screens/RightsSituationScreen';
import { RightsTopicScreen } from '../screens/RightsTopicScreen';
import { SafetyPlanScreen } from '../screens/SafetyPlanScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SupportNetworkScreen } from '../screens/SupportNetworkScreen';
import { useIsDarkMode } from '../theme';
import { createNavigationTheme } from '../theme/libraryThemes';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactNode {
  const isDarkMode = useIsDarkMode();
  const theme = useMemo(() => createNavigationTheme(isDarkMode), [isDarkMode]);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme}>
      {/* Inside the container, so that sheets and dialogs can navigate. */}
      <ModalHost>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AssessmentSetting" component={AssessmentSettingScreen} />
          <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
          <Stack.Screen name="AssessmentResult" component={AssessmentResultScreen} />
          <Stack.Screen name="SafetyPlan" component={SafetyPlanScreen} />
          <Stack.Screen name="RightsSituation" component={RightsSituationScreen} />
          <Stack.Screen name="RightsTopic" component={RightsTopicScreen} />
          <Stack.Screen name="Helplines" component={HelplinesScreen} />
          <Stack.Screen name="FilteredHelp" component={FilteredHelpScreen} />
          <Stack.Screen name="Institution" component={InstitutionScreen} />
          <Stack.Screen name="InstitutionRoute" component={InstitutionRouteScreen} />
          <Stack.Screen name="SupportNetwork" component={SupportNetworkScreen} />
          <Stack.Screen name="ContactForm" component={ContactFormScreen} />
          <Stack.Screen name="AlertTemplate" component={AlertTemplateScreen} />
          <Stack.Screen name="Alert" component={AlertScreen} />
          <Stack.Screen name="AlertHistory" component={AlertHistoryScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="PinSetup" component={PinSetupScreen} />
          <Stack.Screen name="EmergencyNumber" component={EmergencyNumberScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="PrivacyStatement" component={PrivacyStatementScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </ModalHost>
    </NavigationContainer>
  );
}
