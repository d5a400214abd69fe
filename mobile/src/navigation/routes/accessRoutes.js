import AccountDeletionScreen from '../../screens/Account/AccountDeletionScreen';
import DevicesScreen from '../../screens/Account/DevicesScreen';
import MembersScreen from '../../screens/Account/MembersScreen';
import PasswordScreen from '../../screens/Account/PasswordScreen';

export default {
  AccountDeletion: AccountDeletionScreen,
  Devices: DevicesScreen,
  Members: MembersScreen,
  Password: PasswordScreen,
};
