import { route, type Route } from '../navigation/route';
import { SignInScreen } from './sign-in-screen';

declare module '../navigation/route' {
  interface RouteParams {
    SignIn: undefined;
  }
}

export const signInRoutes: Route[] = [
  route('SignIn', SignInScreen, {
    title: 'Sign in',
    path: 'sign-in',
    when: 'signedOut',
    header: false,
  }),
];
