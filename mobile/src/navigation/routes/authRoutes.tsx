import { LanguagePickerScreen } from '../../screens/auth/LanguagePickerScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { Stack } from '../Stack';

export type AuthParamList = {
  LanguagePicker: undefined;
  SignIn: undefined;
  SignUp: undefined;
};

/** Shown until a language has been picked. */
export const firstLaunchScreens = <Stack.Screen name="LanguagePicker" component={LanguagePickerScreen} />;

export const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </>
);

/** Shown to a signed-in user who has no profile yet. */
export const signUpScreens = (
  <>
    <Stack.Screen name="SignUp" component={SignUpScreen} />
  </>
);
