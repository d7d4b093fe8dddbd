import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import {
  fontFamilies,
  makeStyles,
  MAX_CHROME_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import { AppText } from '../AppText';
import { AccentBar, Card } from '../Card';
import { Icon } from '../Icon';

const STEP_BADGE_SIZE = 28;
const STEP_PADDING = 3;
const BULLET_SIZE = 6;

const InsideQuotationContext = createContext(false);

/** Returns the top margin that centres a list marker on the first line of its item. */
function useMarkerMargin(markerSize: number): number {
  return (typography.body.lineHeight * useFontScale() - markerSize) / 2;
}

export function Paragraph({ children }: PropsWithChildren): ReactNode {
  return <AppText color={use(InsideQuotationContext) ? 'text' : 'textBody'}>{children}</AppText>;
}

export function Heading({ depth, children }: PropsWithChildren<{ depth: number }>): ReactNode {
  const variant = depth <= 2 ? 'heading' : 'subheading';
  return (
    <AppText role="heading" variant={variant} style={useStyles().heading}>
      {children}
    </AppText>
  );
}

export function StrongText({ children }: PropsWithChildren): ReactNode {
  return <Text style={useStyles().strong}>{children}</Text>;
}

export function BulletList({ items }: { items: ReactNode[] }): ReactNode {
  const styles = useStyles();
  const marginTop = useMarkerMargin(BULLET_SIZE);
  return (
    <Card>
      {items.map((item, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.bullet, { marginTop }]} />
          <View style={styles.content}>{item}</View>
        </View>
      ))}
    </Card>
  );
}

type StepListProps = { items: ReactNode[]; firstNumber: number };

export function StepList({ items, firstNumber }: StepListProps): ReactNode {
  const styles = useStyles();
  const marginTop = useMarkerMargin(STEP_BADGE_SIZE) + STEP_PADDING;
  return (
    <View role="list">
      {items.map((item, index) => {
        const hasNextStep = index < items.length - 1;
        return (
          <View key={index} role="listitem" style={styles.row}>
            <View style={styles.stepMarker}>
              <View testID="chrome" style={[styles.stepBadge, { marginTop }]}>
                <AppText
                  variant="captionStrong"
                  color="onPrimary"
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                  {firstNumber + index}
                </AppText>
              </View>
              {hasNextStep && <View style={styles.stepConnector} />}
            </View>
            <View style={[styles.content, styles.step, hasNextStep && styles.stepSpacing]}>
              {item}
            </View>
          </View>
        );
      })}
    </View>
  );
}

/** A sentence that she can say to an official. */
export function QuotationCard({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('rights');
  const styles = useStyles();
  return (
    <Card style={styles.row}>
      <AccentBar />
      <View style={styles.content}>
        <View style={styles.quotationHeader}>
          <Icon name="chatbubble-ellipses" size={sizes.iconSmall} />
          <AppText variant="captionStrong" color="primary">
            {t('topic.quotation')}
          </AppText>
        </View>
        <InsideQuotationContext value>{children}</InsideQuotationContext>
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { marginTop: spacing.md },
  strong: { color: colors.text, fontFamily: fontFamilies.bold },
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: spacing.sm },
  bullet: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  step: { paddingVertical: STEP_PADDING },
  stepSpacing: { paddingBottom: spacing.lg },
  stepMarker: { alignItems: 'center' },
  stepBadge: {
    width: STEP_BADGE_SIZE,
    height: STEP_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  stepConnector: {
    flex: 1,
    width: spacing.xxs,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  quotationHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
