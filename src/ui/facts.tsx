import type { ReactNode } from 'react';
import { FittedText } from './fitted-text';
import { Column, Row } from './layout';
import { Text } from './text';

export type Fact = readonly [label: string, value: string | undefined];

/** Labelled values, a line each. One without a value is left out. */
export function Facts({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <Column gap="sm">
      {facts.map(([label, value]) =>
        value ? (
          <Row key={label} wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
            <Text color="muted">{label}</Text>
            <Text kind="strong" selectable style={{ maxWidth: '100%' }}>
              {value}
            </Text>
          </Row>
        ) : null,
      )}
    </Column>
  );
}

/** A number that people came to read, under its label. */
export function Figure({ label, value, note }: { label: string; value: string; note?: string }): ReactNode {
  return (
    <Column style={{ gap: 0 }}>
      <Text kind="label" color="muted">
        {label}
      </Text>
      <FittedText kind="figure">{value}</FittedText>
      {note ? (
        <Text kind="small" color="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
