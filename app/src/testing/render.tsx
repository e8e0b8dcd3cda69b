// Renders a component as the app would: themed, on a screen of a navigator, with toasts and confirmations.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Providers } from '../components/Providers';
import { navigationRef } from '../services/navigate';

const Stack = createNativeStackNavigator();

function Wrapper({ children }) {
  return (
    <Providers scheme="light">
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Inbox">{() => children}</Stack.Screen>
          <Stack.Screen name="Chat">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>
  );
}

export function renderInApp(element) {
  return render(element, { wrapper: Wrapper });
}
