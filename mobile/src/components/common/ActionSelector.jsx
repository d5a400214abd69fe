import { ACTIONS } from '@komora/domain/commands';
import { useTranslation } from 'react-i18next';
import { ACTION_APPEARANCE } from '../../config/appearance';
import SegmentedControl from './SegmentedControl';

export default function ActionSelector(segmentedControlProps) {
  const { t } = useTranslation();
  const options = ACTIONS.map(action => ({
    value: action,
    label: t(`common.actions.${action}`),
    icon: ACTION_APPEARANCE[action].icon,
  }));
  return (
    <SegmentedControl label={t('common.action')} options={options} {...segmentedControlProps} />
  );
}
