import type { ReactNode } from 'react';
import { Text } from '../text';
import { FittedText } from '../text/fitted-text';
import { Column, Row } from '.';

export type Fact = readonly [label: string, value: string | undefined];

/** A MAC address has nowhere to break, and fits a small phone up to this text size. */
const mostZoomOf = (value: string): number | undefined => (/^\S{16,}$/.test(value) ? 1.6 : undefined);

/** Labelled values, a line each. One without a value is left out. */
export function Facts({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <Column gap="sm">
      {facts.map(([label, value]) =>
        value ? (
          <Row key={label} wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
            <Text color="muted">{label}</Text>
            <Text
              kind="strong"
              selectable
              maxFontSizeMultiplier={mostZoomOf(value)}
              style={{ maxWidth: '100%' }}
            >
              {value}
            </Text>
          </Row>
        ) : null,
      )}
    </Column>
  );
}

interface FigureProps {
  label: string;
  value: string;
  note?: string;
  /** The value of the figure beside it, so that both are drawn at one size. */
  twin?: string;
}

/** A number that people came to read, under its label. */
export function Figure({ label, value, note, twin }: FigureProps): ReactNode {
  return (
    <Column style={{ gap: 0 }}>
      <Text kind="label" color="muted">
        {label}
      </Text>
      <FittedText kind="figure" twin={twin}>
        {value}
      </FittedText>
      {note ? (
        <Text kind="small" color="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
