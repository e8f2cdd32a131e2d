import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from './theme';
import { GUTTER, radii } from './tokens';

interface CardProps {
  /** A virtualised list draws one card as several items; only the outer ones have these edges. */
  hasTopEdge?: boolean;
  hasBottomEdge?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ hasTopEdge = true, hasBottomEdge = true, style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, hasTopEdge && styles.top, hasBottomEdge && styles.bottom, style]}>
      {children}
    </View>
  );
}

export function Divider({ inset = 0 }: { inset?: number }) {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

/** A card with a divider between its children. */
export function RowCard({
  dividerInset = GUTTER,
  children,
}: {
  dividerInset?: number;
  children: ReactNode;
}) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowCardItemProps {
  index: number;
  rowCount: number;
  dividerInset?: number;
  children: ReactNode;
}

/** One row of a RowCard that a virtualised list draws. */
export function RowCardItem({
  index,
  rowCount,
  dividerInset = GUTTER,
  children,
}: RowCardItemProps) {
  return (
    <Card hasTopEdge={index === 0} hasBottomEdge={index === rowCount - 1}>
      {index > 0 && <Divider inset={dividerInset} />}
      {children}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
