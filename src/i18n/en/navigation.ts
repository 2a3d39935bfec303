export const navigation = {
  launch: { errorTitle: 'We couldn’t load your business', backToSignIn: 'Back to sign in' },
  crash: {
    title: 'Soma ran into a problem',
    message:
      'Your drafts are safe on this phone. Try again, and restart the app if it keeps happening.',
  },
} as const;
