import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDistance } from '../../domain/distance';
import { formatTravelDuration, type RouteStep, type TransitRide } from '../../domain/route';
import { useLanguage } from '../../hooks/useLanguage';
import { makeStyles, MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Section } from '../Section';

const STEP_MARKER_SIZE = 30;

function RideDetails({ ride, durationS }: { ride: TransitRide; durationS: number }): ReactNode {
  const { t } = useTranslation('institution');
  const styles = useStyles();
  const { line, headsign, boardingStop, alightingStop, stopCount } = ride;
  return (
    <>
      <AppText variant="subheading">{t('route.ride.line', { line })}</AppText>
      {headsign ? <AppText>{t('route.ride.headsign', { headsign })}</AppText> : null}
      <View style={styles.stops}>
        <View>
          <AppText variant="caption" color="textBody">
            {t('route.ride.board')}
          </AppText>
          <AppText variant="bodyStrong">{boardingStop}</AppText>
        </View>
        <View>
          <AppText variant="caption" color="textBody">
            {t('route.ride.alight')}
          </AppText>
          <AppText variant="bodyStrong">{alightingStop}</AppText>
        </View>
      </View>
      <AppText variant="caption">
        {t('route.ride.summary', { count: stopCount, duration: formatTravelDuration(durationS) })}
      </AppText>
    </>
  );
}

function StepDetails({ step }: { step: RouteStep }): ReactNode {
  const language = useLanguage();
  if (step.transit) return <RideDetails ride={step.transit} durationS={step.durationS} />;
  return (
    <>
      <AppText color="text">{step.instruction}</AppText>
      {step.distanceM > 0 && (
        <AppText variant="caption">{formatDistance(step.distanceM, language)}</AppText>
      )}
    </>
  );
}

export function RouteSteps({ steps }: { steps: RouteStep[] }): ReactNode {
  const { t } = useTranslation('institution');
  const styles = useStyles();
  return (
    <Section title={t('route.steps')}>
      <Card style={styles.card}>
        <View role="list">
          {steps.map((step, index) => (
            <View key={index} accessible role="listitem" style={styles.step}>
              <View style={styles.timeline}>
                <View testID="chrome" style={[styles.marker, step.transit && styles.rideMarker]}>
                  {step.transit ? (
                    <Icon name="bus" size={sizes.iconSmall} color="onPrimary" />
                  ) : (
                    <AppText
                      variant="tag"
                      color="primary"
                      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    >
                      {index + 1}
                    </AppText>
                  )}
                </View>
                {index < steps.length - 1 && <View style={styles.connector} />}
              </View>
              <View style={styles.details}>
                <StepDetails step={step} />
              </View>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { paddingBottom: spacing.xs },
  step: { flexDirection: 'row', gap: spacing.md },
  timeline: { alignItems: 'center' },
  marker: {
    width: STEP_MARKER_SIZE,
    height: STEP_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  rideMarker: { backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, backgroundColor: colors.outline },
  details: { flex: 1, gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  stops: {
    gap: spacing.sm,
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
}));
