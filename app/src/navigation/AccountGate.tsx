// Chooses Sign-in, Onboarding or the app. A link waits in the address bar until the app can open it.
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { NameSheet } from '../components/NameSheet';
import { useAccountStatus, useMe, useSelector } from '../hooks/selectors';
import { LaterParts } from '../screens/laterPart';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { SignInScreen } from '../screens/signin/SignInScreen';
import { MainNavigator } from './MainNavigator';

function AskNameOnce(): ReactNode {
  const me = useMe();
  const [closed, setClosed] = useState(false);
  return me && !me.has_name && !closed && <NameSheet me={me} onClose={() => setClosed(true)} />;
}

export function AccountGate(): ReactNode {
  const status = useAccountStatus();
  const step = useSelector((state) => state.onboardingStep);
  const memberId = useMe()?.id;
  if (status === 'loading') return null;
  if (status !== 'member' || step) {
    return (
      <View role="main" style={{ flex: 1 }}>
        {status === 'signed_out' ? (
          <SignInScreen />
        ) : (
          <OnboardingScreen step={(status === 'member' && step) || 'welcome'} />
        )}
      </View>
    );
  }
  return (
    <>
      <MainNavigator key={memberId} />
      <LaterParts />
      <AskNameOnce />
    </>
  );
}
