import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import ResourceView from '../../components/common/ResourceView';
import RowGroup from '../../components/common/RowGroup';
import SectionHeader from '../../components/common/SectionHeader';
import StatusChip from '../../components/common/StatusChip';
import StackScreen from '../../components/layout/StackScreen';
import RemovalSheet from '../../components/security/RemovalSheet';
import useConnection from '../../hooks/useConnection';
import useMembers from '../../hooks/useMembers';
import useSession from '../../hooks/useSession';
import useSite from '../../hooks/useSite';

const ROLE_ICONS = { owner: 'account-key', operator: 'account-wrench', viewer: 'account-eye' };

function RoleGroup({ role, members, onSelect }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { isConnected } = useConnection();
  const roleMembers = members.filter(member => member.role === role);
  if (roleMembers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader subtle title={t(`access.members.groups.${role}`)} />
      <RowGroup>
        {roleMembers.map(member => (
          <ListRow
            key={member.userId}
            icon={ROLE_ICONS[role]}
            title={member.name}
            subtitle={member.email}
            accessory={
              member.userId === userId ? (
                <StatusChip label={t('access.members.you')} />
              ) : (
                <IconButton
                  icon="account-remove-outline"
                  color="error"
                  label={t('access.members.removeNamed', { name: member.name })}
                  disabled={!isConnected}
                  onPress={() => onSelect(member)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function MembersScreen() {
  const { t } = useTranslation();
  const site = useSite();
  const { members, removeMember } = useMembers(site.id);
  const [selectedMember, setSelectedMember] = useState(null);
  return (
    <StackScreen title={t('access.members.title')} onRefresh={members.refresh}>
      <ResourceView resource={members}>
        {data => (
          <>
            <Banner
              tone="primary"
              icon="shield-home"
              title={site.name}
              message={t('access.members.intro')}
            />
            {Object.keys(ROLE_ICONS).map(role => (
              <RoleGroup key={role} role={role} members={data} onSelect={setSelectedMember} />
            ))}
          </>
        )}
      </ResourceView>
      {selectedMember && (
        <RemovalSheet
          icon="account-remove-outline"
          title={t('access.members.removeTitle')}
          subtitle={`${selectedMember.name} · ${selectedMember.email}`}
          message={t('access.members.removeMessage', { site: site.name })}
          confirmLabel={t('access.members.remove')}
          onRemove={() => removeMember(selectedMember.userId)}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </StackScreen>
  );
}
