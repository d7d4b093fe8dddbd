import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HelpLink } from '../../domain/helpLink';
import { useHelpLinkProps } from '../../hooks/useHelpLinkProps';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Footnote } from '../Footnote';
import { Sheet } from '../overlay/Sheet';
import { HelpLinkGroup } from './HelpLinkGroup';
import { TopicBody } from './TopicBody';

type Props = { helpLinks: HelpLink[]; quotationMarkdown: string };

/** Keeps what to say and where to go one tap away, however far she has scrolled. */
export function TopicActions({ helpLinks, quotationMarkdown }: Props): ReactNode {
  const { t } = useTranslation(['rights', 'common']);
  const getHelpLinkProps = useHelpLinkProps();
  // Large labels share one row only without their icons.
  const { hasLargeText } = useSizeClasses();
  const [sheet, setSheet] = useState<'whatToSay' | 'whereToGo' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function openHelp(): void {
    const [firstLink] = helpLinks;
    if (firstLink && helpLinks.length === 1) getHelpLinkProps(firstLink).onPress();
    else setSheet('whereToGo');
  }

  return (
    <>
      <ButtonRow>
        {quotationMarkdown !== '' && (
          <Button
            variant="tonal"
            icon={hasLargeText ? undefined : 'chatbubble-ellipses'}
            label={t('topic.whatToSay')}
            onPress={() => setSheet('whatToSay')}
            style={styles.button}
          />
        )}
        {helpLinks.length > 0 && (
          <Button
            icon={hasLargeText ? undefined : 'location'}
            label={t('topic.whereToGo')}
            onPress={openHelp}
            style={styles.button}
          />
        )}
      </ButtonRow>
      {sheet && (
        <Sheet
          title={t(`topic.${sheet}`)}
          onDismiss={closeSheet}
          footer={<Button variant="text" label={t('common:actions.close')} onPress={closeSheet} />}
        >
          {sheet === 'whereToGo' ? (
            <HelpLinkGroup links={helpLinks} onNavigate={closeSheet} />
          ) : (
            <>
              <TopicBody markdown={quotationMarkdown} />
              <Footnote icon="phone-portrait-outline">{t('topic.whatToSayHint')}</Footnote>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.sm } });
