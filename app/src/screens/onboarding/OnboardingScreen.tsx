// Onboarding: name the workspace, connect a channel, invite the team.
import { type ReactNode, useEffect } from 'react';
import { goToStep, type OnboardingStep } from '../../stores/onboardingProgress';
import { ChannelStep } from './ChannelStep';
import { InviteStep } from './InviteStep';
import { WorkspaceStep } from './WorkspaceStep';

const STEPS = { workspace: WorkspaceStep, channel: ChannelStep, invite: InviteStep };

export function OnboardingScreen({ step }: { step: OnboardingStep }): ReactNode {
  // Signing out midway must not leave a step open for whoever signs in next.
  useEffect(() => () => goToStep(null), []);
  const Step = STEPS[step];
  return <Step />;
}
