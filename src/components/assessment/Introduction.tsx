import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssessmentSetting } from '../../domain/assessment';
import { getQuestions } from '../../domain/questions';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Footnote } from '../Footnote';
import { HeroCard } from '../HeroCard';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';

type Props = { setting: AssessmentSetting; onBack(): void; onStart(): void };

export function Introduction({ setting, onBack, onStart }: Props): ReactNode {
  const { t } = useTranslation(['assessment', 'result']);
  const { isShort } = useSizeClasses();
  const questionCount = getQuestions(setting).length;
  return (
    <Screen
      title={t(`settings.${setting}.title`)}
      onBack={onBack}
      footer={<Button label={t('introduction.start')} onPress={onStart} />}
    >
      {isShort ? (
        <AppText role="heading" variant="heading">
          {t('introduction.title')}
        </AppText>
      ) : (
        <HeroCard title={t('introduction.title')} message={t('introduction.message')} />
      )}
      <AppText color="text">{t(`settings.${setting}.introduction`)}</AppText>
      <ListGroup>
        <ListRow
          icon="time-outline"
          title={t('introduction.durationTitle')}
          description={t('introduction.durationMessage', { questionCount })}
        />
        <ListRow
          icon="heart-outline"
          title={t('introduction.difficultyTitle')}
          description={t('introduction.difficultyMessage')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('introduction.privacyTitle')}
          description={t('introduction.privacyMessage')}
        />
      </ListGroup>
      {setting === 'public' && (
        <Footnote icon="home-outline">{t('result:notes.otherSetting')}</Footnote>
      )}
      <Footnote icon="information-circle-outline">{t('disclaimer')}</Footnote>
    </Screen>
  );
}
