import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeScope } from '../theme';
import { JoinedText } from './JoinedText';

// React Native's Jest preset reports a font scale of 2, so one line of body text is 42 points.
test.each([
  ['Mileage · £12.40', 42, 'Mileage · £12.40'],
  ['Mileage · £12.40', 84, 'Mileage\n£12.40'],
  ['Late 2 · Early 1 · Absent 1', 84, 'Late 2, Early 1, Absent 1'],
  ['Late by 5 min', 42, 'Late by 5\u00a0min'],
])('shows %j at a height of %i as %j', (text, height, expectedText) => {
  render(
    <ThemeScope scheme="light">
      <JoinedText testID="text">{text}</JoinedText>
    </ThemeScope>,
  );

  fireEvent(screen.getByTestId('text'), 'layout', { nativeEvent: { layout: { height } } });

  expect(screen.getByTestId('text').props.children).toBe(expectedText);
});
