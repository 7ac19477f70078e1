import { render } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { CheckMark } from './CheckControl';
import { ThemeProvider } from './theme';

test.each([
  [true, 0],
  [false, 1],
])('with Reduce Motion %s, a check mark starts %i animations', async (isEnabled, expectedCount) => {
  const startSpring = jest.spyOn(Animated, 'spring').mockClear();

  await render(
    <ThemeProvider colorScheme="light" fontScale={1} isReduceMotionEnabled={isEnabled}>
      <CheckMark shape="round" isChecked />
    </ThemeProvider>,
  );

  expect(startSpring).toHaveBeenCalledTimes(expectedCount);
});
