import { useMoney } from '../../hooks/useMoney';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

/** An amount as typed. Validate it with `money.createSchema` and convert it with `money.parse`. */
export function MoneyField(props: TextFieldProps) {
  const { currency, exponent, toInputText } = useMoney();
  return (
    <TextField
      inputMode={exponent === 0 ? 'numeric' : 'decimal'}
      placeholder={toInputText(0)}
      autoCorrect={false}
      trailing={
        <Text variant="label" color="muted" className="pr-3.5">
          {currency}
        </Text>
      }
      {...props}
    />
  );
}
