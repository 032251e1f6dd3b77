export const signIn = {
  tagline: 'Your stores, surveys and photos.\nWith or without signal.',
  username: 'Username',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  help: 'Your organization issues your username and password. Ask your supervisor if you need them.',
  submit: 'Sign in',
  submitting: 'Signing in…',
  usernameRequired: 'Enter your username.',
  passwordRequired: 'Enter your password.',
  offline: 'Connect to sign in the first time.',
};
