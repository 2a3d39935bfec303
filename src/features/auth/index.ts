export { PasswordResetFlow } from './components/PasswordResetFlow';
export { CURRENT_PASSWORD_INPUT_PROPS } from './inputProps';
export { ResetCodeScreen } from './screens/ResetCodeScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { ResetRequestScreen } from './screens/ResetRequestScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
