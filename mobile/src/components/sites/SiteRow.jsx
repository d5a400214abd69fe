import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { joinParts } from '../../utils/text';
import IconLabel from '../common/IconLabel';
import RadioRow from '../common/RadioRow';
import RowGroup from '../common/RowGroup';
import Typography from '../common/Typography';

function getSiteStatus(t, summary) {
  if (!summary) {
    return { icon: 'home-battery', tone: 'muted', label: t('dashboard.statusUnknown') };
  }
  if (!summary.online) {
    return { icon: 'access-point-off', tone: 'error', label: t('common.status.siteOffline') };
  }
  if (summary.gridOnline === false) {
    return {
      icon: 'transmission-tower-off',
      tone: 'warning',
      label: joinParts(t('common.status.live'), t('dashboard.grid.off')),
    };
  }
  return { icon: 'home-battery', tone: 'success', label: t('common.status.live') };
}

/** A cached `summary` (`isCurrent` false) keeps its figures and loses its status. */
export default function SiteRow({ site, summary, isCurrent, selected, onPress }) {
  const { t, formatPercent } = useFormat();
  const { icon, tone, label } = getSiteStatus(t, isCurrent ? summary : null);
  const subtitle = (
    <View style={styles.status}>
      <IconLabel label={label} />
      {summary?.openAlarmCount > 0 && (
        <IconLabel
          icon="alert-circle"
          iconSize={14}
          color="error"
          weight="semibold"
          label={t('alerts.count', { count: summary.openAlarmCount })}
        />
      )}
    </View>
  );
  return (
    <RowGroup style={styles.card}>
      <RadioRow
        icon={icon}
        tone={tone}
        title={site.name}
        subtitle={subtitle}
        trailing={
          <Typography variant="cardTitle" numeric>
            {formatPercent(summary?.socPct)}
          </Typography>
        }
        selected={selected}
        onPress={onPress}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  status: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
});
