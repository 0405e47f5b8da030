import type { RenderResult } from '@testing-library/react-native';

const textOf = (node: any): string =>
  typeof node === 'string' ? node : (node.children ?? []).map(textOf).join('');

function listVisibleText(node: any): string[] {
  if (!node?.props || node.props['aria-hidden']) return [];
  if (node.type === 'Text') return [textOf(node)];
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return [...(label ? [`[${label}]`] : []), ...(node.children ?? []).flatMap(listVisibleText)];
}

/** A failed query prints `toJSON()`, which for the whole app is thousands of lines. */
export function printOnlyVisibleText(app: RenderResult) {
  const { toJSON } = app;
  app.toJSON = () => ({
    type: 'VisibleText',
    props: {},
    children: [[toJSON()].flat().flatMap(listVisibleText).join(' | ')],
    $$typeof: Symbol.for('react.test.json'),
  });
}
