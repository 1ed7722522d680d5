import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelpButton } from '@/components/formation/wizard/help-button';
import { SaveFailureBanner } from '@/components/formation/wizard/save-failure-banner';
import { StepProgress } from '@/components/formation/wizard/step-progress';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { TopBar } from '@/components/navigation/top-bar';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import type { IconName } from '@/components/ui/icon';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SPACING } from '@/constants/theme';
import { STEP_TEXTS } from '@/lib/formation/step-texts';
import { goBack } from '@/lib/navigation';

interface StepScreenProps extends PropsWithChildren {
  mainAction: {
    label?: string;
    icon?: IconName;
    disabled?: boolean;
    isLoading?: boolean;
    onPress: () => unknown;
  };
  /** Stays in view above the buttons. */
  notice?: ReactNode;
}

export function StepScreen({ mainAction, notice, children }: StepScreenProps): ReactElement {
  const { order, location, isOpenedFromReview, goToPrevious } = useWizard();
  const { title, description } = STEP_TEXTS[location.step];
  const agentRequest = order.agent_requests.find((request) => request.is_open);

  const header = (
    <>
      <TopBar
        title={agentRequest ? 'Edit application' : 'Form a company'}
        dismissKind="close"
        onDismiss={() => goBack('/formation')}
        trailing={<HelpButton />}
      />
      <StepProgress />
    </>
  );
  const footer = (
    <>
      <SaveFailureBanner />
      {notice}
      <View style={styles.buttons}>
        {goToPrevious && <ActionButton label="Back" variant="secondary" onPress={goToPrevious} />}
        <ActionButton
          {...mainAction}
          label={mainAction.label ?? (isOpenedFromReview ? 'Done' : 'Next')}
          style={styles.mainButton}
        />
      </View>
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{description}</AppText>
      </View>
      {agentRequest && (
        <Banner
          tone="warning"
          icon="chatbubble-ellipses"
          message={`Your agent asks: ${agentRequest.reason}`}
        />
      )}
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, marginBottom: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
