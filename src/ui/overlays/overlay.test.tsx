import { useState } from 'react';
import { Modal, Platform, Text } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';
import { systemDialog } from '@/platform/system-dialog';
import { CoveredContext } from './covered';
import { Overlay } from './overlay';

afterEach(() => jest.restoreAllMocks());

function Words({ children }) {
  return <Text>{useState(children)[0]}</Text>;
}

const overlays = (...names) =>
  names.map((name) => (
    <Overlay key={name} label={name}>
      <Words>{name}</Words>
    </Overlay>
  ));

test('the fake of iOS refuses a Modal that replaces another at once', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await render(<Modal key="menu" />);
  await expect(screen.rerender(<Modal key="question" />)).rejects.toThrow('iOS would not present');
});

test.each(['ios', 'android'])(
  'on %s an overlay replaces another at once, or opens above it',
  async (system) => {
    jest.replaceProperty(Platform, 'OS', system);
    await render(<>{overlays('menu')}</>);
    await screen.rerender(<>{overlays('question')}</>);
    await screen.rerender(<>{overlays('question', 'progress')}</>);
    expect(screen.getAllByText(/./).map(({ children }) => children[0])).toEqual(['question', 'progress']);
  },
);

test('on iOS it steps aside for a dialog of the system and for the lock, and keeps what it holds', async () => {
  const form = (covered, typed) => (
    <CoveredContext value={covered}>
      <Overlay label="form">
        <Words>{typed}</Words>
      </Overlay>
    </CoveredContext>
  );
  await render(form(false, 'typed'));
  let close;
  await act(async () => void systemDialog.show(() => new Promise((resolve) => (close = resolve))));
  expect(screen.queryByText('typed')).toBeNull();
  await act(async () => close());
  expect(screen.getByText('typed')).toBeVisible();

  await screen.rerender(form(true, 'fresh'));
  expect(screen.queryByText('typed')).toBeNull();
  await screen.rerender(form(false, 'fresh'));
  expect(screen.getByText('typed')).toBeVisible();
});
