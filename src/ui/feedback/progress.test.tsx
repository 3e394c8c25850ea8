import { render, screen } from '@testing-library/react-native';
import { keptAwake } from '@test/device/expo-keep-awake';
import { Progress } from './progress';

const bars = (...labels) => labels.map((label) => <Progress key={label} label={label} done={1} total={2} />);

test('the screen stays on until the last job has ended', async () => {
  await render(<>{bars('Printing', 'Reading')}</>);
  await screen.rerender(<>{bars('Printing')}</>);
  expect(keptAwake.size).toBe(1);
  await screen.unmount();
  expect(keptAwake.size).toBe(0);
});
