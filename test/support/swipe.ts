import { act } from '@testing-library/react-native';

/** Drags one finger sideways from an element, asking the views around it to respond as a phone would. */
export async function swipe(element, distance) {
  let view = element;
  while (!view.props.onMoveShouldSetResponderCapture) view = view.parent;
  const at = (time, x, previousX) => ({
    nativeEvent: { touches: [{}] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: time,
      touchBank: [
        {
          touchActive: true,
          currentTimeStamp: time,
          currentPageX: x,
          previousPageX: previousX,
          currentPageY: 0,
          previousPageY: 0,
        },
      ],
    },
  });
  const { props } = view;
  await act(async () => {
    const halfway = at(2, distance / 2, 0);
    const end = at(3, distance, distance / 2);
    props.onStartShouldSetResponderCapture(at(1, 0, 0));
    if (!props.onMoveShouldSetResponderCapture(halfway)) return;
    props.onResponderGrant(halfway);
    props.onResponderMove(end);
    props.onResponderRelease(end);
  });
}
