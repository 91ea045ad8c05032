import { render, screen, userEvent } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const renderError = new Error('render failed');

function Content({ shouldThrow }: { shouldThrow: boolean }) {
  if (shouldThrow) throw renderError;
  return <Text>Agenda</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('passes a render error to onError', async () => {
  const onError = jest.fn();
  await render(
    <ErrorBoundary onError={onError}>
      <Content shouldThrow />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledWith(renderError);
});

test('Retry renders the children again', async () => {
  await render(
    <ErrorBoundary>
      <Content shouldThrow />
    </ErrorBoundary>,
  );
  await screen.rerender(
    <ErrorBoundary>
      <Content shouldThrow={false} />
    </ErrorBoundary>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Agenda')).toBeOnTheScreen();
});
