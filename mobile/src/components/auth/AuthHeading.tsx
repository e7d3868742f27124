import type { ReactNode } from 'react';

import { Column, Text } from '../ui';

export function AuthHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children !== undefined && (
        <Text variant="large" color="textSecondary">
          {children}
        </Text>
      )}
    </Column>
  );
}
