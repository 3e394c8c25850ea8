import type { ReactNode } from 'react';
import { Text } from '../text';
import { space, useColors } from '../theme';
import { Row } from '.';

/** What a list becomes in a wide window. Each column has its share of the width. */
type Shares<Name extends string> = Record<Name, number>;

interface Props<Name extends string> {
  shares: Shares<Name>;
  /** A plain string is set in the usual type. */
  cells: Record<Name, ReactNode>;
}

export function Cells<Name extends string>({ shares, cells }: Props<Name>): ReactNode {
  return (
    <Row grow gap="md">
      {(Object.keys(shares) as Name[]).map((name) =>
        typeof cells[name] === 'string' ? (
          <Text key={name} kind="small" numberOfLines={2} style={{ flex: shares[name] }}>
            {cells[name]}
          </Text>
        ) : (
          <Row key={name} style={{ flex: shares[name] }}>
            {cells[name]}
          </Row>
        ),
      )}
    </Row>
  );
}

interface TitlesProps<Name extends string> {
  shares: Shares<Name>;
  titleOf: (name: Name) => string;
  /** What the rows keep free at their end. */
  end?: number;
}

export function ColumnTitles<Name extends string>(props: TitlesProps<Name>): ReactNode {
  const { shares, titleOf, end = space.lg } = props;
  const backgroundColor = useColors().wash;
  return (
    <Row
      gap="md"
      style={{ backgroundColor, paddingStart: space.lg, paddingEnd: end, paddingVertical: space.sm }}
    >
      {(Object.keys(shares) as Name[]).map((name) => (
        <Text key={name} kind="label" style={{ flex: shares[name] }}>
          {titleOf(name)}
        </Text>
      ))}
    </Row>
  );
}
