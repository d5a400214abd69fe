import Icon from './Icon';
import ListRow from './ListRow';

export default function RadioRow({ selected, ...rowProps }) {
  const accessory = selected ? (
    <Icon name="check-circle" size={24} />
  ) : (
    <Icon name="circle-outline" size={24} color="outline" />
  );
  return <ListRow role="radio" aria-checked={selected} accessory={accessory} {...rowProps} />;
}
