import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('reports a render error and mounts its children again on request', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('render failed');
  const getLabel = jest.fn((): string => {
    throw error;
  });
  const onError = jest.fn();
  const Child = () => <Text>{getLabel()}</Text>;
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledWith(error);

  getLabel.mockReturnValue('Recovered');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
