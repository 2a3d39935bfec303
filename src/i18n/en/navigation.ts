export const navigation = {
  launch: { errorTitle: 'Your profile didn’t load', backToSignIn: 'Back to sign in' },
  crash: {
    title: 'Soma ran into a problem',
    message:
      'Your drafts are safe on this phone. Try again, and restart the app if it keeps happening.',
  },
} as const;
