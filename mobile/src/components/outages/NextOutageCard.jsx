import { useNavigation } from '@react-navigation/native';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useOutageCoverage from '../../hooks/useOutageCoverage';
import useSite from '../../hooks/useSite';
import useSiteOutages from '../../hooks/useSiteOutages';
import useTelemetry from '../../hooks/useTelemetry';
import { describeNextOutage } from '../../utils/describeNextOutage';
import IconLabel from '../common/IconLabel';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SkeletonCard from '../common/SkeletonCard';

/** The Dashboard's answer to "when is the next outage, and will my battery last?". */
export default function NextOutageCard() {
  const navigation = useNavigation();
  const format = useFormat();
  const nowMs = useNow();
  const { timezone } = useSite();
  const { outages, failure } = useSiteOutages();
  const { findCoverage } = useOutageCoverage();
  const { telemetry, isLive } = useTelemetry(['gridOnline']);
  if (!outages && !failure) {
    return <SkeletonCard rowCount={1} />;
  }

  const gridOnline = isLive ? telemetry.gridOnline : null;
  const { detail, ...rowProps } = describeNextOutage(format, {
    outages,
    findCoverage,
    gridOnline,
    nowMs,
    timezone,
  });
  return (
    <RowGroup>
      <ListRow
        {...rowProps}
        subtitle={<IconLabel {...detail} weight={detail.icon ? 'semibold' : 'regular'} />}
        onPress={() => navigation.navigate('Outages')}
      />
    </RowGroup>
  );
}
