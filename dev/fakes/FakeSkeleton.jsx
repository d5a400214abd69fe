import { Children, cloneElement } from 'react';

function fillLeaves(elements, backgroundColor) {
  return Children.map(elements, element => {
    const { children, style } = element.props;
    return children
      ? cloneElement(element, {}, fillLeaves(children, backgroundColor))
      : cloneElement(element, { style: [style, { backgroundColor }] });
  });
}

/** The shapes of react-native-skeleton-placeholder without its native mask and shimmer. */
export default function FakeSkeleton({ backgroundColor, children }) {
  return fillLeaves(children, backgroundColor);
}
