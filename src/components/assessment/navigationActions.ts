import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import type { Assessment } from '../../domain/assessment';

const QUESTIONNAIRE_ROUTE_NAMES = ['AssessmentSetting', 'Questionnaire'];

export function createOpenListAction(): NavigationAction {
  return StackActions.popTo('Tabs', { screen: 'AssessmentList' });
}

/** Replaces the questionnaire's screens with its result, so that Back does not reopen them. */
export function createOpenResultAction(
  state: NavigationState,
  assessment: Assessment,
): NavigationAction {
  const routes = [
    ...state.routes.filter(({ name }) => !QUESTIONNAIRE_ROUTE_NAMES.includes(name)),
    { key: assessment.id, name: 'AssessmentResult', params: { assessment } },
  ];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
