import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError } from '@/components/ui/field-error';

it('is announced on iOS, which has no live regions', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  render(<FieldError message="Enter a postcode." />);

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Enter a postcode.']] : []);
});
