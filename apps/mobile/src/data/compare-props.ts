import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * A `memo` comparator for list rows. A query returns a new object for an unchanged row when the
 * row's index or the query's input changes, so the props are compared by value.
 */
export function arePropsDeepEqual<Props>(previousProps: Props, nextProps: Props): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
