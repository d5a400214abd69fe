import useFormat from '../../hooks/useFormat';
import { ACTION_APPEARANCE, MODE_ICONS } from '../../config/appearance';
import { describeCommand, describeReason } from '../../utils/commandText';
import { joinParts } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import StatusChip from '../common/StatusChip';

const STATUS_TONES = {
  pending: 'primary',
  confirmed: 'success',
  confirmedLate: 'warning',
  rejected: 'error',
  timedOut: 'warning',
};

function CommandRow({ command, userId }) {
  const format = useFormat();
  const { t, formatDateTime } = format;
  const { type, mode, createdAt, createdBy, reason, reasonParams } = command;
  const status = command.confirmedLate ? 'confirmedLate' : command.status;
  const author =
    createdBy?.id === userId
      ? t('control.history.you')
      : (createdBy?.name ?? t('control.history.deletedUser'));
  const subtitleLines = [
    joinParts(author, formatDateTime(createdAt)),
    status === 'rejected' && describeReason(format, { code: reason, params: reasonParams }),
  ];
  return (
    <ListRow
      accessible
      minTextWidth={150}
      {...(ACTION_APPEARANCE[type] ?? { icon: MODE_ICONS[mode] ?? 'tune-variant' })}
      title={describeCommand(format, command)}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      trailing={<StatusChip tone={STATUS_TONES[status]} label={t(`control.statuses.${status}`)} />}
    />
  );
}

export default function CommandList({ commands, userId }) {
  const { t } = useFormat();
  return (
    <RowGroup>
      {commands.length === 0 && (
        <ListRow
          icon="history"
          title={t('control.history.emptyTitle')}
          subtitle={t('control.history.emptyMessage')}
        />
      )}
      {commands.map(command => (
        <CommandRow key={command.id} command={command} userId={userId} />
      ))}
    </RowGroup>
  );
}
