import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { EmergencyCallButton } from '../components/call/EmergencyCallButton';
import { AppearanceChoice } from '../components/onboarding/AppearanceChoice';
import { LanguageSwitch } from '../components/onboarding/LanguageSwitch';
import { PinFacts, PrivacyFacts, QuickExitFacts } from '../components/onboarding/OnboardingFacts';
import { OnboardingHero } from '../components/onboarding/OnboardingHero';
import { GradientBackButton } from '../components/pin/GradientHeaderButton';
import { GradientSheetLayout } from '../components/pin/GradientSheetLayout';
import { PinCreation } from '../components/pin/PinCreation';
import { hasPin } from '../domain/settings';
import { useSettings } from '../hooks/useAppContext';
import { useBackButton } from '../hooks/useBackButton';
import { useSaveSettingsBestEffort } from '../hooks/useSaveSettings';
import { useSizeClasses } from '../hooks/useSizeClasses';

const STEPS = [
  { name: 'privacy', Content: PrivacyFacts },
  { name: 'quickExit', Content: QuickExitFacts },
  { name: 'pin', Content: PinFacts },
  { name: 'appearance', Content: AppearanceChoice },
] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common', 'lock']);
  const saveSettings = useSaveSettingsBestEffort();
  const isPinSet = useSettings(hasPin);
  const { hasLargeText } = useSizeClasses();
  const [stepIndex, setStepIndex] = useState(0);
  const [isCreatingPin, setIsCreatingPin] = useState(false);
  const { name, Content } = STEPS[stepIndex] ?? STEPS[0];

  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const finishOnboarding = (): Promise<void> => saveSettings({ onboardingDone: true });

  function goBack(): void {
    if (isCreatingPin) setIsCreatingPin(false);
    else setStepIndex(stepIndex - 1);
  }
  useBackButton(goBack, stepIndex > 0);

  function renderStepActions(): ReactNode {
    if (name === 'appearance') {
      return <Button label={t('appearance.finish')} onPress={finishOnboarding} />;
    }
    if (name === 'pin' && !isPinSet) {
      return (
        <ButtonRow>
          <Button variant="outlined" label={t('common:actions.notNow')} onPress={showNextStep} />
          <Button label={t('lock:offer.accept')} onPress={() => setIsCreatingPin(true)} />
        </ButtonRow>
      );
    }
    return <Button label={t('common:actions.continue')} onPress={showNextStep} />;
  }

  const headerControls = (
    <>
      {stepIndex > 0 && <GradientBackButton onPress={goBack} />}
      <LanguageSwitch />
    </>
  );
  const skipButton = (
    <Button
      variant="tonal"
      label={t('skip')}
      accessibilityHint={t('skipHint')}
      onPress={finishOnboarding}
    />
  );
  const emergencyActions = (
    <ButtonRow>
      <EmergencyCallButton />
      {!hasLargeText && skipButton}
    </ButtonRow>
  );

  if (isCreatingPin) {
    return (
      <PinCreation
        title={t('lock:create.title')}
        headerControls={headerControls}
        footer={emergencyActions}
        onSaved={() => setIsCreatingPin(false)}
      />
    );
  }

  const confirmsPin = name === 'pin' && isPinSet;
  return (
    <GradientSheetLayout
      // Each step starts scrolled to its top.
      key={name}
      hasTextContent
      headerControls={headerControls}
      hero={
        <OnboardingHero
          title={t(confirmsPin ? 'pin.enabledTitle' : `${name}.title`)}
          message={t(confirmsPin ? 'pin.enabledMessage' : `${name}.message`)}
          stepIndex={stepIndex}
          stepCount={STEPS.length}
        />
      }
      // Large text would push the step's actions out of view, so they swap positions with Skip.
      footer={
        <>
          {hasLargeText && renderStepActions()}
          {emergencyActions}
        </>
      }
    >
      <Content />
      {hasLargeText ? skipButton : renderStepActions()}
    </GradientSheetLayout>
  );
}
