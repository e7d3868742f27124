import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, detail, trailing }: SectionHeadingProps) {
  return (
    <Row justify="space-between">
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary" align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, detail: { maxWidth: '50%' } });
