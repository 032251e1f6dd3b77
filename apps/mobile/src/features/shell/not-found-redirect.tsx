import { Redirect } from 'expo-router';

export function NotFoundRedirect() {
  return <Redirect href="/" />;
}
