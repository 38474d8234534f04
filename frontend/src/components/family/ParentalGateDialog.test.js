import { fireEvent, render, screen } from '@testing-library/react-native';
import { ParentalGateDialog } from './ParentalGateDialog';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

/** Opens the gate, enters the product plus `offset`, and resolves to the `onAccepted` mock. */
async function answerGate(offset) {
  const onAccepted = jest.fn();
  render(<ParentalGateDialog message="Work out:" onAccepted={onAccepted} />);
  const [multiplicand, multiplier] = (await screen.findByText(/×/)).props.children.split(' × ');
  for (const digit of String(multiplicand * multiplier + offset))
    fireEvent.press(screen.getByLabelText(digit));
  return onAccepted;
}

test('the correct product opens the gate', async () => {
  expect(await answerGate(0)).toHaveBeenCalledTimes(1);
});

test('an incorrect product is refused', async () => {
  expect(await answerGate(1)).not.toHaveBeenCalled();
  expect(screen.getByText('Not quite. Try this one.')).toBeOnTheScreen();
});
