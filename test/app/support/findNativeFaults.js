import { StyleSheet } from 'react-native';

const STATE_ALIASES = ['busy', 'checked', 'disabled', 'expanded', 'selected'];
const TEXT_ALIASES = [...STATE_ALIASES, 'hidden', 'label'];
const VALUE_ALIASES = ['valuemax', 'valuemin', 'valuenow', 'valuetext'];

/** The `aria-*` props that each component of React Native 0.86 maps to native props. */
const SUPPORTED_ALIASES = {
  View: [...TEXT_ALIASES, ...VALUE_ALIASES, 'labelledby', 'live'],
  Text: TEXT_ALIASES,
  TextInput: [...TEXT_ALIASES, 'labelledby'],
  // The rest are for browsers. A phone's screen reader skips an SVG and a covered screen, and reads a modal's heading.
  RNSVGSvgView: ['hidden'],
  RNSVGSvgViewAndroid: ['hidden'],
  RNSScreen: ['hidden'],
  Modal: ['label'],
};

/** A view with one of these roles is read through its children. */
const CONTAINER_ROLES = ['dialog', 'group', 'radiogroup', 'table'];

const INVALID_NUMBER = /NaN|Infinity/;

function listUnmappedAliases({ type, props }) {
  return Object.keys(props).filter(
    name =>
      name.startsWith('aria-') &&
      props[name] !== undefined &&
      !SUPPORTED_ALIASES[type]?.includes(name.replace('aria-', '')),
  );
}

/** A browser ignores these values, but a native parser can throw. */
function listInvalidNumbers({ type, props }) {
  const values = {
    ...(type.startsWith('RNSVG') && props),
    ...StyleSheet.flatten(props.style),
  };
  return Object.keys(values).filter(name =>
    INVALID_NUMBER.test(String(values[name])),
  );
}

function listNodeFaults(node, parent) {
  const { type, props, children } = node;
  const label = props['aria-label'];
  const rawText = children?.find(child => typeof child === 'string');
  return [
    type !== 'Text' &&
      rawText !== undefined &&
      `text "${rawText}" outside a Text`,
    type === 'View' &&
      label &&
      !props.accessible &&
      parent?.type !== 'Modal' &&
      !CONTAINER_ROLES.includes(props.role) &&
      `label "${label}" without \`accessible\`, which VoiceOver skips`,
    type === 'Text' &&
      props.role === 'timer' &&
      'role "timer", which belongs on a Timer',
    ...listUnmappedAliases(node).map(name => `${name}, which phones ignore`),
    ...listInvalidNumbers(node).map(name => `an invalid number in ${name}`),
  ]
    .filter(Boolean)
    .map(fault => `${type} has ${fault}`);
}

/** Lists what would work in a browser but not on a phone. `node` is from `screen.toJSON()`. */
export function findNativeFaults(node, parent) {
  return typeof node === 'string'
    ? []
    : [
        ...listNodeFaults(node, parent),
        ...(node.children ?? []).flatMap(child =>
          findNativeFaults(child, node),
        ),
      ];
}
