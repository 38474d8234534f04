import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FormError } from './FormError';

test('announces its message to screen readers', () => {
  render(<FormError message="Enter a name." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
