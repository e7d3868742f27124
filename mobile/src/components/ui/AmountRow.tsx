import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  amount: string;
  isTotal?: boolean;
  color?: ColorName;
  /** Shown after the label, such as a payment badge. */
  accessory?: ReactNode;
}

export function AmountRow({ label, amount, isTotal, color, accessory }: AmountRowProps) {
  return (
    <Row accessible>
      <Row isFlexible isWrapping>
        <Text variant={isTotal ? 'largeBold' : 'body'} color={color ?? (isTotal ? 'text' : 'textSecondary')}>
          {label}
        </Text>
        {accessory}
      </Row>
      <Text variant={isTotal ? 'price' : 'bodyBold'} color={color} align="right" style={styles.amount}>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { maxWidth: '55%' } });
