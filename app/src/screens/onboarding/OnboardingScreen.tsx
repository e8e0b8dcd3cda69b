// Onboarding: join a workspace, or name one, connect a channel and invite the team.
import type { ReactNode } from 'react';
import type { OnboardingStep } from '../../stores/slices/account';
import { ChannelStep } from './ChannelStep';
import { InviteStep } from './InviteStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = { welcome: WelcomeStep, channel: ChannelStep, invite: InviteStep };

export function OnboardingScreen({ step }: { step: OnboardingStep | 'welcome' }): ReactNode {
  const Step = STEPS[step];
  return <Step />;
}
