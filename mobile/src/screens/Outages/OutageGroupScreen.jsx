import { validateOutageGroup } from '@komora/domain/outageSettings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ResourceView from '../../components/common/ResourceView';
import StackScreen from '../../components/layout/StackScreen';
import GroupPicker from '../../components/outages/GroupPicker';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import useOutageSettings from '../../hooks/useOutageSettings';
import useRegions from '../../hooks/useRegions';
import useScreenExit from '../../hooks/useScreenExit';
import useSite from '../../hooks/useSite';
import { localizeRegion } from '../../utils/outageText';

export default function OutageGroupScreen({ route }) {
  const { popToTop } = useScreenExit();
  const { regionId } = route.params;
  const { t, i18n } = useTranslation();
  const site = useSite();
  const { requestPermission } = useNotificationPermission();
  const resource = useRegions();
  const { isConnected, isSaving, saveSettings } = useOutageSettings();
  const [selectedGroup, setSelectedGroup] = useState(
    regionId === site.regionId ? site.outageGroup : null,
  );

  const region = resource.data?.find(({ id }) => id === regionId);
  // The site's group can have disappeared in a renumbering.
  const group = region?.groups.includes(selectedGroup) ? selectedGroup : null;

  async function handleSave() {
    if (await saveSettings({ regionId, outageGroup: group })) {
      popToTop();
      requestPermission();
    }
  }

  const saveLabel = t(group ? 'outages.picker.saveGroup' : 'outages.picker.save', { group });
  const saveButton = region && (
    <Button
      label={isConnected ? saveLabel : t('common.connectToControl')}
      loading={isSaving}
      disabled={!isConnected || validateOutageGroup(region, group) !== null}
      onPress={handleSave}
    />
  );

  return (
    <StackScreen
      title={region ? localizeRegion(region, i18n.language).name : t('outages.picker.groupTitle')}
      footer={saveButton}
    >
      <ResourceView resource={resource}>
        {() => (
          <GroupPicker
            groups={region?.groups ?? []}
            selectedGroup={group}
            onSelect={setSelectedGroup}
          />
        )}
      </ResourceView>
    </StackScreen>
  );
}
