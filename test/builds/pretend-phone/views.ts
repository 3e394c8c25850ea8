export const WINDOW = { x: 0, y: 0, width: 360, height: 740 };
const INSETS = { top: 24, right: 0, bottom: 16, left: 0 };
const LAYER = /^(RNSScreen|RNSFullWindowOverlay|(RCT)?ModalHostView)$/;
const ROW = { ...WINDOW, height: 60 };

const within = (node) => [node, ...node.children.flatMap(within)];
const isHidden = ({ props }) =>
  props.activityState === 0 ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  props.display === 'none';
const shown = (node) => (isHidden(node) ? [] : [node, ...node.children.flatMap(shown)]);
const textOf = (node) =>
  within(node)
    .map(({ props }) => props.text ?? '')
    .join('');

/** The native half of React Native's renderer: it keeps the tree, and gives every view a size without laying anything out. */
export function createViews(later) {
  const root = { props: {}, children: [] };
  const announced = new Set();
  let dispatch;

  const send = (node, event, details = {}) => dispatch(node.fiber, event, { target: node.tag, ...details });
  const boxOf = (node) => (node.props.position === 'absolute' && !node.props.bottom ? ROW : WINDOW);
  const clone = (node, changes, children) => ({
    ...node,
    props: { ...node.props, ...changes },
    children: [...children],
  });

  function announce() {
    for (const node of within(root).filter(({ tag }) => !announced.has(tag))) {
      announced.add(node.tag);
      if (node.props.onLayout) send(node, 'topLayout', { layout: boxOf(node) });
      if (node.name === 'RNCSafeAreaProvider')
        send(node, 'topInsetsChange', { insets: INSETS, frame: WINDOW });
    }
  }

  const measure = (node, ...rest) =>
    rest.findLast((each) => typeof each === 'function')(0, 0, WINDOW.width, boxOf(node).height, 0, 0);
  const manager = {
    createNode: (tag, name, _, props, fiber) => ({ tag, name, props: { ...props }, fiber, children: [] }),
    cloneNodeWithNewProps: (node, changes) => clone(node, changes, node.children),
    cloneNodeWithNewChildren: (node, children = []) => clone(node, {}, children),
    cloneNodeWithNewChildrenAndProps: (node, changes) => clone(node, changes, []),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_, children) {
      root.children = children;
      later(announce);
    },
    registerEventHandler: (handler) => (dispatch = handler),
    measure,
    measureInWindow: measure,
    measureLayout: measure,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
  };

  const labelOf = (node) => node.props.accessibilityLabel ?? textOf(node);
  const inFront = () => shown(shown(root).findLast(({ name }) => LAYER.test(name)) ?? root);
  return {
    manager,
    /** The header of the screen in front. Each screen has its own. */
    header: () => inFront().find(({ props }) => props.role === 'banner')?.tag,
    /** Whether a spinner or a progress bar shows there. */
    busy: () => within(inFront()[0]).some(({ props }) => props.accessibilityRole === 'progressbar'),
    words: () => inFront().flatMap(({ props }) => props.text ?? []),
    control: (name) =>
      inFront().findLast(
        (node) => node.props.onClick && !node.props.accessibilityState?.disabled && name.test(labelOf(node)),
      ),
    tap: (control) => send(control, 'topClick'),
  };
}
