import { useDispatch } from 'react-redux';
import { accountResource } from '../store/resources/accountResources';
import { cancelDeletion, changePassword, requestDeletion } from '../store/thunks/accountThunks';
import useResource from './useResource';

export default function useAccount() {
  const dispatch = useDispatch();
  return {
    account: useResource(accountResource),
    changePassword: passwords => dispatch(changePassword(passwords)),
    requestDeletion: password => dispatch(requestDeletion(password)),
    cancelDeletion: () => dispatch(cancelDeletion()),
  };
}
