import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Advice, AdviceId } from '../../domain/advice';
import { useStores } from '../../hooks/useAppContext';
import { useHelplinePhone } from '../../hooks/useHelplinePhone';
import { useHelpLinkProps } from '../../hooks/useHelpLinkProps';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { ListGroup } from '../ListGroup';
import { HelplineText } from './HelplineText';

function CrisisLineButton(): ReactNode {
  const { t } = useTranslation();
  const { call } = useStores();
  const phone = useHelplinePhone('linea-106');
  return (
    <Button
      variant="tonal"
      icon="call"
      label={t('call.callNumber', { phone })}
      onPress={() => call.dialPhone(phone)}
    />
  );
}

function HealthCareButton(): ReactNode {
  const getHelpLinkProps = useHelpLinkProps();
  const { icon, title, onPress } = getHelpLinkProps('health');
  return <Button variant="tonal" icon={icon} label={title} onPress={onPress} />;
}

const ADVICE_VIEWS: Record<AdviceId, { icon: IconName; tone?: Tone; button?: ReactNode }> = {
  selfHarm: { icon: 'heart-outline', button: <CrisisLineButton /> },
  strangulation: { icon: 'pulse-outline', tone: 'danger', button: <HealthCareButton /> },
  sexualViolence: { icon: 'time-outline', tone: 'danger', button: <HealthCareButton /> },
  monitoredPhone: { icon: 'eye-outline', tone: 'warning' },
  threats: { icon: 'shield-outline' },
  injuries: { icon: 'bandage-outline' },
  separation: { icon: 'footsteps-outline' },
  controlPattern: { icon: 'alert-circle-outline' },
  protectionMeasures: { icon: 'document-text-outline' },
  stalking: { icon: 'create-outline' },
  sexualHarassment: { icon: 'hand-left-outline' },
  workHarassment: { icon: 'briefcase-outline' },
  streetHarassment: { icon: 'chatbubble-ellipses-outline' },
  dependants: { icon: 'people-outline' },
  followed: { icon: 'storefront-outline' },
};

function AdviceRow({ adviceId }: { adviceId: AdviceId }): ReactNode {
  const { t } = useTranslation('result');
  const { icon, tone, button } = ADVICE_VIEWS[adviceId];
  const paragraphs = t(`advice.${adviceId}.message`).split('\n');
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t(`advice.${adviceId}.title`)}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>
          <HelplineText text={paragraph} />
        </AppText>
      ))}
      {button && <View style={styles.button}>{button}</View>}
    </View>
  );
}

export function AdviceList({ advice }: { advice: readonly Advice[] }): ReactNode {
  return (
    <ListGroup>
      {advice.map(({ id }) => (
        <AdviceRow key={id} adviceId={id} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  button: { marginTop: spacing.xs },
});
