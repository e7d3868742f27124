import type { CodeDelivery } from '../../components/auth/useSignInRequests';
import { CreateAccountScreen } from '../../screens/auth/CreateAccountScreen';
import { EnterCodeScreen } from '../../screens/auth/EnterCodeScreen';
import { LanguagePickerScreen } from '../../screens/auth/LanguagePickerScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { Stack } from '../Stack';

export type AuthParamList = {
  LanguagePicker: undefined;
  SignIn: { method: 'code' | 'password' } | undefined;
  EnterCode: CodeDelivery;
  CreateAccount: { email: string } | undefined;
  ResetPassword: { email: string } | undefined;
  SignUp: undefined;
};

/** Shown until a language has been picked. */
export const firstLaunchScreens = <Stack.Screen name="LanguagePicker" component={LanguagePickerScreen} />;

export const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

/** Shown to a signed-in user who has no profile yet. */
export const signUpScreens = <Stack.Screen name="SignUp" component={SignUpScreen} />;
