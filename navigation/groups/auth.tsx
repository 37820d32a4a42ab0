import { EnterCodeScreen } from '../../screens/auth/EnterCodeScreen';
import { RequestCodeScreen } from '../../screens/auth/RequestCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { Stack } from '../stack';

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
    <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
  </Stack.Group>
);
