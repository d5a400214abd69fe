import { withTransaction } from '../db/transaction.js';
import { createNotFoundError, RequestError } from '../errors.js';
import * as memberRepository from '../repositories/memberRepository.js';
import { lockSite } from '../repositories/siteRepository.js';

export function setMemberRole({ pool }, { siteId, userId, role }) {
  return memberRepository.upsertMember(pool, { siteId, userId, role });
}

export function listMembers({ pool }, { siteId }) {
  return memberRepository.listMembers(pool, { siteId });
}

export function removeMember({ pool }, { siteId, userId }) {
  return withTransaction(pool, async db => {
    // Without the lock, two owners could remove each other and leave none.
    await lockSite(db, { siteId });
    const removedRole = await memberRepository.deleteMember(db, { siteId, userId });
    if (!removedRole) {
      throw createNotFoundError('Member');
    }
    const members = await memberRepository.listMembers(db, { siteId });
    if (removedRole === 'owner' && !members.some(member => member.role === 'owner')) {
      throw new RequestError(409, 'LAST_OWNER', 'The only owner of a site cannot be removed');
    }
  });
}
