import { useRef } from 'react';
import AccessGate from '../components/security/AccessGate';
import useSessionStatus from '../hooks/useSessionStatus';
import SignInScreen from '../screens/SignIn/SignInScreen';
import SplashScreen from '../screens/Splash/SplashScreen';
import SignedInNavigator from './SignedInNavigator';

function SignedInApp() {
  // The gate unmounts the navigator while the app is locked, so its state is kept above the gate.
  const savedNavigationRef = useRef(null);
  return (
    <AccessGate>
      <SignedInNavigator savedNavigationRef={savedNavigationRef} />
    </AccessGate>
  );
}

export default function SessionRouter() {
  const sessionStatus = useSessionStatus();
  if (sessionStatus === 'restoring') {
    return <SplashScreen />;
  }
  return sessionStatus === 'signedOut' ? <SignInScreen /> : <SignedInApp />;
}
