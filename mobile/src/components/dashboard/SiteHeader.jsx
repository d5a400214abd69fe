import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import useSites from '../../hooks/useSites';
import useTelemetry from '../../hooks/useTelemetry';
import { joinParts } from '../../utils/text';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import PressableSurface from '../common/PressableSurface';
import Typography from '../common/Typography';

function describeGrid({ t, formatTimestamp }, { gridOnline, gridChangedAt }) {
  if (gridOnline !== false) {
    return gridOnline && t('dashboard.grid.on');
  }
  return gridChangedAt
    ? t('dashboard.grid.offSince', { time: formatTimestamp(gridChangedAt) })
    : t('dashboard.grid.off');
}

function getStatusBadge(format, { telemetry, liveStatus }) {
  const label = format.t(`common.status.${liveStatus}`);
  switch (liveStatus) {
    case 'live':
      return {
        label: joinParts(label, describeGrid(format, telemetry)),
        color: telemetry.gridOnline === false ? 'heroDischarge' : 'heroCharge',
      };
    case 'siteOffline':
      return { label, color: 'heroError' };
    case 'updating':
    case 'neverReported':
      return { label, color: 'heroStale' };
    default:
      return { label: format.t('dashboard.statusUnknown'), color: 'heroStale' };
  }
}

export default function SiteHeader() {
  const navigation = useNavigation();
  const format = useFormat();
  const site = useSite();
  const hasSeveralSites = useSites().sites.length > 1;
  const badge = getStatusBadge(format, useTelemetry(['gridOnline', 'gridChangedAt']));

  const nameAndStatus = (
    <>
      <View style={styles.row}>
        <Typography variant="value" color="onHero" numberOfLines={1} style={styles.text}>
          {site.name}
        </Typography>
        {hasSeveralSites && <Icon name="chevron-down" color="onHero" />}
      </View>
      <View style={styles.row}>
        <Icon name="circle" size={10} color={badge.color} />
        <Typography variant="caption" color="mutedOnHero" style={styles.text}>
          {badge.label}
        </Typography>
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      {hasSeveralSites ? (
        <PressableSurface
          accessibilityHint={format.t('sites.switchHint')}
          onPress={() => navigation.navigate('SiteSwitcher')}
          style={styles.site}
        >
          {nameAndStatus}
        </PressableSurface>
      ) : (
        <View accessible role="heading" style={styles.site}>
          {nameAndStatus}
        </View>
      )}
      <IconButton
        icon="cog-outline"
        label={format.t('settings.title')}
        color="onHero"
        background="heroPanel"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12, justifyContent: 'space-between', paddingHorizontal: 4 },
  site: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
  row: { alignItems: 'center', flexDirection: 'row', gap: 4 },
  text: { flexShrink: 1 },
});
