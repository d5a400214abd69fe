import Typography from './Typography';

/** A formatted `value` followed by its smaller `unit`. */
export default function Measurement({
  value,
  unit,
  variant = 'value',
  color = 'text',
  unitVariant = 'caption',
  unitColor = 'muted',
  align,
}) {
  return (
    <Typography variant={variant} color={color} align={align} numeric>
      {value}
      <Typography
        variant={unitVariant}
        weight="semibold"
        color={unitColor}
        style={{ lineHeight: undefined }}
      >{` ${unit}`}</Typography>
    </Typography>
  );
}
