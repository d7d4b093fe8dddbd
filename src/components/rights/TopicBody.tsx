import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useMarkdown } from 'react-native-marked';

import {
  separateStepTitles,
  type LinkedScreen,
  type TopicLink,
  type WebLink,
} from '../../domain/topicMarkdown';
import { useStores } from '../../hooks/useAppContext';
import type { StackParamList } from '../../navigation/routes';
import { TopicRenderer } from './TopicRenderer';
import { WebLinkDialog } from './WebLinkDialog';

const LINKED_ROUTES = {
  'safety-plan': 'SafetyPlan',
  'self-check': 'AssessmentSetting',
  'support-network': 'SupportNetwork',
  helplines: 'Helplines',
  settings: 'Settings',
} as const satisfies Record<LinkedScreen, keyof StackParamList>;

/** Renders the blocks of `markdown` as siblings; the parent sets the gap between them. */
export function TopicBody({ markdown }: { markdown: string }): ReactNode {
  const navigation = useNavigation();
  const { call } = useStores();
  const [webLink, setWebLink] = useState<WebLink | null>(null);

  const renderer = useMemo(() => {
    function openLink(link: TopicLink): void {
      switch (link.kind) {
        case 'phone':
          return call.dialPhone(link.phone);
        case 'topic':
          return navigation.dispatch(StackActions.push('RightsTopic', { topicId: link.topicId }));
        case 'screen':
          return navigation.navigate(LINKED_ROUTES[link.screen]);
        case 'web':
          return setWebLink(link);
      }
    }
    return new TopicRenderer(openLink);
  }, [call, navigation]);
  const blocks = useMarkdown(separateStepTitles(markdown), { renderer });

  return (
    <>
      {blocks}
      {webLink && <WebLinkDialog link={webLink} onDismiss={() => setWebLink(null)} />}
    </>
  );
}
