import { useDispatch } from 'react-redux';
import { membersResource } from '../store/resources/accountResources';
import { removeMember } from '../store/thunks/accountThunks';
import useResource from './useResource';

export default function useMembers(siteId) {
  const dispatch = useDispatch();
  return {
    members: useResource(membersResource, siteId),
    removeMember: userId => dispatch(removeMember({ siteId, userId })),
  };
}
