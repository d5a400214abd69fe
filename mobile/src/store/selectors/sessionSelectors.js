export const selectIsSignedIn = state => state.session.status === 'signedIn';
