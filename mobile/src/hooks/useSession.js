import { useDispatch, useSelector } from 'react-redux';
import { signIn, signOut } from '../store/thunks/sessionThunks';

export default function useSession() {
  const dispatch = useDispatch();
  const { userId, signOutReason } = useSelector(state => state.session);
  return {
    userId,
    signOutReason,
    signIn: credentials => dispatch(signIn(credentials)),
    signOut: () => dispatch(signOut()),
  };
}
