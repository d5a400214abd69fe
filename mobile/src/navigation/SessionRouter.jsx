import AccessGate from '../components/security/AccessGate';
import useSessionStatus from '../hooks/useSessionStatus';
import SignInScreen from '../screens/SignIn/SignInScreen';
import SplashScreen from '../screens/Splash/SplashScreen';
import SignedInNavigator from './SignedInNavigator';

export default function SessionRouter() {
  const sessionStatus = useSessionStatus();
  if (sessionStatus === 'restoring') {
    return <SplashScreen />;
  }
  if (sessionStatus === 'signedOut') {
    return <SignInScreen />;
  }
  return (
    <AccessGate>
      <SignedInNavigator />
    </AccessGate>
  );
}
