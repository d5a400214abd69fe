import { StyleSheet, View } from 'react-native';
import useAccessGate from '../../hooks/useAccessGate';
import Logo from '../common/Logo';
import Hero from '../layout/Hero';
import LockOfferPage from './LockOfferPage';
import LockPage from './LockPage';
import PinMismatchPage from './PinMismatchPage';

/**
 * Decides whether the signed-in app may be shown. The lock unmounts it instead of covering it, so
 * that neither a screen reader nor an open sheet, which is a native modal, can reach it.
 */
export default function AccessGate({ children }) {
  const gate = useAccessGate();
  if (gate.isLocked) {
    return <LockPage />;
  }
  if (gate.hasPinMismatch) {
    return <PinMismatchPage onRetry={gate.retryConnection} onDismiss={gate.dismissPinMismatch} />;
  }
  if (gate.isLockOfferDue) {
    return <LockOfferPage />;
  }
  return (
    <View style={styles.container}>
      {children}
      {gate.isCovered && (
        <View testID="background-cover" style={StyleSheet.absoluteFill}>
          <Hero fullScreen style={styles.cover}>
            <Logo size={96} />
          </Hero>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center' },
});
