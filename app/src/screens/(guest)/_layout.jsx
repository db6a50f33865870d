import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CreateAccountScreen } from './CreateAccount';
import { SignInScreen } from './SignIn';
import { SignInCodeScreen } from './SignInCode';

const Stack = createNativeStackNavigator();

export const GuestLayout = () => (
  <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
    <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
    <Stack.Screen
      name="CreateAccount"
      component={CreateAccountScreen}
      options={{ title: 'Create account' }}
    />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} options={{ title: 'Sign in with a code' }} />
  </Stack.Navigator>
);
