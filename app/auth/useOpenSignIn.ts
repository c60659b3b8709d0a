import { CommonActions, useNavigation } from '@react-navigation/native';

import type { RootParamList } from '@/app/navigation/routes';

/** Opens an empty Sign in form above Welcome, so that Back never returns to a consumed link. */
export function useOpenSignIn(): (params?: RootParamList['SignIn']) => void {
  const navigation = useNavigation();
  return (params) =>
    navigation.dispatch(
      CommonActions.reset({ index: 1, routes: [{ name: 'Welcome' }, { name: 'SignIn', params }] }),
    );
}
