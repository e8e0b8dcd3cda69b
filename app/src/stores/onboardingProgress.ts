// Which step of Onboarding is open. The account is a member from the first step on, so it cannot tell.
import { create } from 'zustand';

export type OnboardingStep = 'workspace' | 'channel' | 'invite';

const useProgress = create<{ step: OnboardingStep | null }>(() => ({ step: null }));

export function useOnboardingStep(): OnboardingStep | null {
  return useProgress().step;
}

export function goToStep(step: OnboardingStep | null): void {
  useProgress.setState({ step });
}
