import { getPowerDirection } from '@komora/domain/telemetry';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useTelemetry from '../../hooks/useTelemetry';
import Typography from '../common/Typography';
import BackupTimeCaption from '../outages/BackupTimeCaption';
import SocGauge from './SocGauge';

const GAUGE_FIELDS = ['socPct', 'socMin', 'socMax', 'powerKW', 'gridOnline'];

const FLOW_APPEARANCE = {
  charge: { icon: 'lightning-bolt', color: 'heroCharge' },
  discharge: { icon: 'arrow-down-bold', color: 'heroDischarge' },
  backup: { icon: 'home-lightning-bolt', color: 'heroDischarge' },
  idle: { icon: 'pause', color: 'heroCharge' },
};

function getGaugeAppearance({ t, formatTime }, { telemetry, isLive, cachedAt }) {
  if (!isLive) {
    return {
      icon: 'history',
      color: 'heroStale',
      caption: cachedAt && t('common.atTime', { time: formatTime(cachedAt) }),
    };
  }
  const direction = getPowerDirection(telemetry.powerKW);
  const flow = direction === 'discharge' && telemetry.gridOnline === false ? 'backup' : direction;
  return flow
    ? { ...FLOW_APPEARANCE[flow], caption: t(`dashboard.flow.${flow}`) }
    : { color: 'heroIdle' };
}

/** The selected site's gauge, with the backup time under it while the data is live. */
export default function BatteryGauge() {
  const navigation = useNavigation();
  const format = useFormat();
  const { telemetry, isLive, cachedAt } = useTelemetry(GAUGE_FIELDS);
  return (
    <>
      <SocGauge
        socPct={telemetry?.socPct}
        socMin={telemetry?.socMin}
        socMax={telemetry?.socMax}
        {...getGaugeAppearance(format, { telemetry, isLive, cachedAt })}
        onPress={() => navigation.navigate('Control')}
      />
      <View style={styles.caption}>
        {isLive && <BackupTimeCaption />}
        {!isLive && cachedAt && (
          <Typography weight="semibold" color="onHero" align="center">
            {format.t('dashboard.lastKnownValues')}
          </Typography>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: 10, marginTop: 4, minHeight: 21 },
});
