import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/** A guest's sign-in from a screen that is open to them has that screen's address, with this parameter. */
const SIGNING_IN = { signIn: 'yes' };

export const isSigningIn = (params: { signIn?: string } = {}): boolean => params.signIn === SIGNING_IN.signIn;

export const withoutSigningIn = (path: string): string => path.replace(/[?&]signIn=yes$/, '');

/** Asks a guest to sign in, and then returns to this screen. */
export function useAskToSignIn(): () => void {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  return () => navigation.dispatch(StackActions.push(name, { ...params, ...SIGNING_IN }));
}
