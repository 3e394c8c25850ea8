const { createContext, createElement, use, useLayoutEffect, useState } = require('react');

const newPresenter = () => ({ busy: false });
const Presenter = createContext(newPresenter());

/** As on iOS, a screen or a Modal presents one Modal at a time, and is not free until that one has finished closing. */
function Presented({ children, ...props }) {
  const presenter = use(Presenter);
  const [own] = useState(newPresenter);
  useLayoutEffect(() => {
    if (require('react-native').Platform.OS !== 'ios') return;
    if (presenter.busy)
      throw new Error('iOS would not present this Modal: another is shown or still closing.');
    presenter.busy = true;
    return () => void setTimeout(() => (presenter.busy = false));
  }, [presenter]);
  return createElement('Modal', props, createElement(Presenter, { value: own }, children));
}

exports.default = ({ visible = true, ...props }) => (visible ? createElement(Presented, props) : null);
