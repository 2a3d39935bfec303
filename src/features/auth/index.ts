export { CURRENT_PASSWORD_INPUT_PROPS } from './inputProps';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
