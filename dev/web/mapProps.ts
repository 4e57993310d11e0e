import type { ReactNode } from 'react';

interface ForwardRefComponent<Props> {
  render(props: Props, ref: unknown): ReactNode;
}

/** Makes a react-native-web component render with `getOverrides(props)` merged over its props. */
export function mapProps<Props>(
  component: unknown,
  getOverrides: (props: Props) => object,
): void {
  const target = component as ForwardRefComponent<Props>;
  const { render } = target;
  target.render = (props, ref) =>
    render({ ...props, ...getOverrides(props) }, ref);
}
